import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

const ICON_BY_FORMAT = {
  pdf: 'file-text',
  xlsx: 'table',
  json: 'braces',
  xml: 'code-xml',
  zip: 'folder-archive',
};

export function FormatOption({format, isSelected, isDisabled, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = format.toUpperCase();
  const description = t(`exportSheet.formats.${format}`);
  return (
    <Card
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.format}>
      <View
        style={[styles.formatTile, isSelected && styles.selectedFormatTile]}>
        <Icon
          name={ICON_BY_FORMAT[format]}
          color={isSelected ? 'textOnFill' : 'neutralText'}
        />
      </View>
      <View style={styles.formatTexts}>
        <BodyStrong>{name}</BodyStrong>
        <Caption>{description}</Caption>
      </View>
      {isSelected && <Icon name="circle-check" size={24} color="accentText" />}
    </Card>
  );
}
