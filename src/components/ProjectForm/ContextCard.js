import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, Footnote} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

const CONTEXT_ICONS = {new: 'brick-wall', replacement: 'replace'};

export function ContextCard({context, clearances, isSelected, ...cardProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = t(`contexts.${context}`);
  const clearancesText = t('projectForm.clearances', clearances);
  return (
    <Card
      {...cardProps}
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={clearancesText}
      isSelected={isSelected}
      style={styles.contextCard}>
      <View style={styles.contextIcons}>
        <Icon name={CONTEXT_ICONS[context]} size={22} />
        {isSelected && <Icon name="circle-check" color="accentText" />}
      </View>
      <BodyStrong>{name}</BodyStrong>
      <Footnote>{clearancesText}</Footnote>
    </Card>
  );
}
