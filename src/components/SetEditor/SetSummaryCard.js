import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {OpeningThumbnail} from 'common/Drawing/OpeningThumbnail';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {Caption, ControlText, Heading, Label} from 'common/Text/Text';
import {evaluateOpening} from 'domain/evaluateOpening';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeFit} from './describeFit';
import {useStyles} from './styles';

/** The opening's set with its size and fit, or an invitation to add one. */
export function SetSummaryCard({
  project,
  opening,
  windowSet,
  onPress,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatSizeWithUnit} = useLengthFormat(project.units);

  if (!windowSet) {
    return isReadOnly ? null : (
      <View style={styles.summary}>
        <Label>{t('setSummary.title')}</Label>
        <ListGroup>
          <ListRow
            icon="columns-2"
            title={t('setSummary.add')}
            detail={t('setSummary.addDetail')}
            onPress={onPress}
          />
        </ListGroup>
      </View>
    );
  }

  const {set: check} = evaluateOpening(opening, project, windowSet);
  return (
    <View style={styles.summary}>
      <Label>{t('setSummary.title')}</Label>
      <Card onPress={onPress} style={styles.summaryCard}>
        <OpeningThumbnail opening={opening} elements={windowSet.elements} />
        <View style={styles.fill}>
          <ControlText numberOfLines={1}>{windowSet.name}</ControlText>
          <Heading>{formatSizeWithUnit(check.size)}</Heading>
          {describeFit(t, check).map(({tone, title}) => (
            <Caption key={title} color={`${tone}Text`}>
              {title}
            </Caption>
          ))}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </View>
  );
}
