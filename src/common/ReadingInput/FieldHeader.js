import {memo} from 'react';
import {View} from 'react-native';
import {Footnote} from 'common/Text/Text';
import {useStyles} from './styles';

/** A reading field's label and tag. The input carries both for screen readers. */
export const FieldHeader = memo(function FieldHeaderView({label, color, tag}) {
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
      {Boolean(tag) && (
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
