import {View} from 'react-native';
import {FluidDrawing} from 'common/Drawing/FluidDrawing';
import {Notice} from 'common/Notice/Notice';
import {Body, Title} from 'common/Text/Text';
import {ValueRow} from 'common/ValueRow/ValueRow';
import {buildFrameDrawing} from 'domain/drawing/buildFrameDrawing';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeWarning} from 'localization/describeWarning';
import {describeFrame} from './describeResult';
import {useStyles} from './styles';

const DRAWING_HEIGHT = 200;
const CLEARANCE_FIELDS = ['gapSide', 'gapTop', 'gapBottom'];

/** The frame with its drawing, the clearances and the warnings. */
export function ResultDetails({
  result: {opening, project, evaluation},
  liveSizeText,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lengthFormat = useLengthFormat(project.units);
  const {formatLength, formatSizeWithUnit} = lengthFormat;
  const {frame, set, warnings} = evaluation;
  const {sizeText, units} = describeFrame(t, evaluation, lengthFormat);
  const smallestText = [evaluation.width, evaluation.height]
    .map(valueMm => (valueMm === null ? '—' : formatLength(valueMm)))
    .join(' × ');

  const buildDrawing = canvas =>
    buildFrameDrawing({
      ...canvas,
      openingSize: evaluation,
      frameSize: frame,
      clearances: project,
      opening,
      formatLength,
      formatLabel: (name, length) => t(`drawing.${name}`, {length}),
    });

  return (
    <View style={styles.resultDetails}>
      <Title>
        {liveSizeText ?? sizeText}
        {Boolean(units) && <Body color="textMuted"> {units}</Body>}
      </Title>
      {frame && (
        <FluidDrawing
          height={DRAWING_HEIGHT}
          buildDrawing={buildDrawing}
          accessibleName={t('drawing.frameName')}
        />
      )}
      {set && (
        <ValueRow
          label={t('sizes.setSize')}
          value={formatSizeWithUnit(set.size)}
        />
      )}
      <ValueRow
        label={t('sizes.smallestOpening')}
        value={`${smallestText} ${project.units}`}
      />
      {CLEARANCE_FIELDS.map(field => (
        <ValueRow
          key={field}
          label={t(`sizes.${field}`)}
          value={lengthFormat.formatLengthWithUnit(project[field])}
        />
      ))}
      {warnings.map(warning => (
        <Notice
          key={warning.code}
          tone={warning.code === 'frameTooSmall' ? 'error' : 'warning'}
          {...describeWarning(t, warning)}
        />
      ))}
    </View>
  );
}
