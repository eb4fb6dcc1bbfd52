import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {BodyStrong, Caption} from 'common/Text/Text';
import {describeContents} from 'exports/describeContents';
import {useTranslation} from 'hooks/useTranslation';
import {describeImportError} from './describeImportError';
import {useStyles} from './styles';

const ICONS_BY_OUTCOME = {
  imported: {name: 'circle-check', color: 'successText'},
  failed: {name: 'circle-alert', color: 'errorText'},
  skipped: {name: 'circle', color: 'textMuted'},
  cancelled: {name: 'x', color: 'textMuted'},
};

function describeOutcome(t, result) {
  switch (result.outcome) {
    case 'imported':
      return describeContents(t, result);
    case 'failed':
      return describeImportError(t, result.error);
    default:
      return t(`importSheet.results.${result.outcome}`);
  }
}

function describeAbsentFiles(t, {absentPhotoCount, absentAttachmentCount}) {
  return [
    absentPhotoCount > 0 &&
      t('importSheet.results.absentPhotos', {count: absentPhotoCount}),
    absentAttachmentCount > 0 &&
      t('importSheet.results.absentAttachments', {
        count: absentAttachmentCount,
      }),
  ].filter(Boolean);
}

export function ResultRow({result}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, outcome, isStandalone} = result;
  const warnings = outcome === 'imported' ? describeAbsentFiles(t, result) : [];
  return (
    <Card style={styles.result}>
      <Icon {...ICONS_BY_OUTCOME[outcome]} size={24} />
      <View style={styles.texts}>
        <BodyStrong numberOfLines={2}>{name}</BodyStrong>
        <Caption color={outcome === 'failed' ? 'errorText' : 'textMuted'}>
          {describeOutcome(t, result)}
        </Caption>
        {warnings.map(warning => (
          <Caption key={warning} color="warningText">
            {warning}
          </Caption>
        ))}
        {isStandalone && warnings.length > 0 && (
          <Caption style={styles.hint}>
            {t('importSheet.results.jsonHint')}
          </Caption>
        )}
      </View>
    </Card>
  );
}
