import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {WarningBadge} from 'common/Badge/WarningBadge';
import {OpeningThumbnail} from 'common/Drawing/OpeningThumbnail';
import {BodyStrong, Caption, Footnote, Heading, Label} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';
import {useStyles} from './styles';

export function OpeningSummary({opening, lengthFormat: {formatSize}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {evaluation, windowSet, isRecovered} = opening;
  const {frame, set, hasError} = evaluation;
  const isCopied = opening.copiedFields.length > 0;

  return (
    <>
      <OpeningThumbnail
        opening={opening}
        frameSize={frame}
        elements={windowSet?.elements}
      />
      <View style={styles.growing}>
        <View style={styles.labelLine}>
          <BodyStrong numberOfLines={2} style={styles.growing}>
            {opening.label}
          </BodyStrong>
          <WarningBadge evaluation={evaluation} />
        </View>
        <Footnote numberOfLines={1}>{describeOpening(t, opening)}</Footnote>
        <View style={styles.sizeLine}>
          {frame ? (
            <Heading>{formatSize(frame)}</Heading>
          ) : (
            <Caption color={hasError ? 'errorText' : 'textMuted'}>
              {hasError ? t('warnings.frameTooSmall.title') : t('sizes.noSize')}
            </Caption>
          )}
          {set && (
            <Label color="infoText">
              {t('openingRow.setSize', {size: formatSize(set.size)})}
            </Label>
          )}
        </View>
        {(isCopied || isRecovered) && (
          <View style={styles.marks}>
            {isCopied && (
              <Badge tone="info" icon="copy" label={t('openingRow.copied')} />
            )}
            {isRecovered && (
              <Badge
                tone="accent"
                icon="history"
                label={t('sizes.recovered')}
              />
            )}
          </View>
        )}
      </View>
    </>
  );
}
