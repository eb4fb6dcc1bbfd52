import {memo} from 'react';
import {View} from 'react-native';
import {OpeningThumbnail} from 'common/Drawing/OpeningThumbnail';
import {BodyStrong, Footnote} from 'common/Text/Text';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';
import {describeHint, describeWarning} from 'localization/describeWarning';
import {FindingRow} from './FindingRow';
import {useStyles} from './styles';

const THUMBNAIL_SIZE = 40;

function getTone(finding, isHint) {
  if (isHint) {
    return 'neutral';
  }
  return finding.code === 'frameTooSmall' ? 'error' : 'warning';
}

/** The warnings, or the hints, of one opening. */
export const FindingCard = memo(function FindingCard({
  opening,
  findings,
  isHint,
  units,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lengthFormat = useLengthFormat(units);
  const describeFinding = isHint ? describeHint : describeWarning;
  return (
    <View style={styles.card}>
      <View accessible style={styles.cardHeader}>
        <OpeningThumbnail
          size={THUMBNAIL_SIZE}
          opening={opening}
          frameSize={opening.evaluation.frame}
          elements={opening.windowSet?.elements}
        />
        <View style={styles.growing}>
          <BodyStrong numberOfLines={2}>{opening.label}</BodyStrong>
          <Footnote numberOfLines={1}>{describeOpening(t, opening)}</Footnote>
        </View>
      </View>
      {findings.map((finding, index) => (
        <FindingRow
          key={index}
          {...describeFinding(t, finding, lengthFormat)}
          tone={getTone(finding, isHint)}
          opening={opening}
          field={finding.fields[0]}
        />
      ))}
    </View>
  );
});
