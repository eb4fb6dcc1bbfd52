import {useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {ControlText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {moveLinePart} from 'domain/dimensionLines';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

const PARTS = ['line', 'start', 'end'];
const STEP = 0.02;
const OFFSETS = {
  left: {dx: -STEP, dy: 0},
  up: {dx: 0, dy: -STEP},
  down: {dx: 0, dy: STEP},
  right: {dx: STEP, dy: 0},
};

function toPercentages({x1, y1, x2, y2}) {
  const entries = Object.entries({x1, y1, x2, y2});
  return Object.fromEntries(
    entries.map(([key, value]) => [key, Math.round(value * 100)]),
  );
}

export function LineControls({editor, describeLine}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [part, setPart] = useState('line');
  const line = editor.lines[editor.selectedIndex];
  const label = line.field
    ? t(`fields.${line.field}`)
    : (describeLine(line) ?? t('dimensionLines.noLabel'));

  function moveLine(offset) {
    const movedLine = moveLinePart(line, part, offset);
    editor.changeSelectedLine(movedLine);
    AccessibilityInfo.announceForAccessibility(
      t('dimensionLines.position', toPercentages(movedLine)),
    );
  }

  return (
    <>
      <View style={styles.controlRow}>
        <Touchable
          aria-label={t('dimensionLines.changeLabel', {label})}
          onPress={editor.openLabelSheet}
          style={[styles.control, styles.labelButton]}>
          <Icon
            name={line.field ? 'ruler' : 'type'}
            size={18}
            color="textMuted"
          />
          <ControlText numberOfLines={1} style={styles.fill}>
            {label}
          </ControlText>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
        <IconButton
          icon="trash"
          size={20}
          color="errorText"
          label={t('dimensionLines.delete')}
          onPress={editor.deleteSelectedLine}
          style={styles.control}
        />
      </View>
      <SegmentedControl
        label={t('dimensionLines.movedPart')}
        options={PARTS.map(value => ({
          value,
          label: t(`dimensionLines.parts.${value}`),
        }))}
        value={part}
        onChange={setPart}
      />
      <View style={styles.controlRow}>
        {Object.entries(OFFSETS).map(([direction, offset]) => (
          <IconButton
            key={direction}
            icon={`arrow-${direction}`}
            size={20}
            label={t(`dimensionLines.move.${direction}`)}
            onPress={() => moveLine(offset)}
            style={[styles.control, styles.fill]}
          />
        ))}
      </View>
    </>
  );
}
