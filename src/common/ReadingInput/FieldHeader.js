import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Footnote} from 'common/Text/Text';
import {useStyles} from './styles';

/** A reading field's label and tag. The input carries both for screen readers. */
export const FieldHeader = memo(function FieldHeaderView({
  label,
  color,
  tag,
  tagIcon,
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fieldHeader}>
      <Footnote
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        color={color}
        style={styles.fieldLabel}>
        {label}
      </Footnote>
      {tagIcon && <Icon name={tagIcon} size={14} color="infoText" />}
      {Boolean(tag) && !tagIcon && (
        <Footnote
          maxFontSizeMultiplier={1.3}
          color="infoText"
          style={styles.fieldTag}>
          {tag}
        </Footnote>
      )}
    </View>
  );
});
