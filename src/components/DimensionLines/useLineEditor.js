import {useState} from 'react';
import {useConfirm} from 'common/Confirm/useConfirm';
import {showToast} from 'common/Toast/showToast';
import {createDefaultLine} from 'domain/dimensionLines';
import {LIMITS} from 'domain/limits';
import {useTranslation} from 'hooks/useTranslation';
import {describeValidation} from 'localization/describeValidation';
import {useStoredLines} from './useStoredLines';

export function useLineEditor(photo) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {lines, error, saveLines, removeLine} = useStoredLines(photo);
  const [selectedIndex, selectLine] = useState(null);
  const [labelIndex, setLabelIndex] = useState(null);

  /** Appends `line` and asks for its label. Returns false at the limit. */
  function appendLine(line) {
    if (lines.length >= LIMITS.dimensionLinesPerPhoto) {
      showToast(describeValidation(t, 'tooManyDimensionLines'), {
        tone: 'warning',
      });
      return false;
    }
    saveLines([...lines, line]);
    setLabelIndex(lines.length);
    return true;
  }

  function changeLine(changedIndex, values) {
    saveLines(
      lines.map((line, index) =>
        index === changedIndex ? {...line, ...values} : line,
      ),
    );
  }

  return {
    lines,
    error,
    // Sync can remove a line while it is selected.
    selectedIndex: lines[selectedIndex] ? selectedIndex : null,
    labelledLine: lines[labelIndex],
    selectLine,
    retrySave: () => saveLines(lines),
    changeSelectedLine: values => changeLine(selectedIndex, values),
    openLabelSheet: () => setLabelIndex(selectedIndex),
    closeLabelSheet: () => setLabelIndex(null),
    setLabel(label) {
      changeLine(labelIndex, label);
      setLabelIndex(null);
    },
    addDrawnLine(line) {
      // Unselected, because the next line often starts where this one ends.
      selectLine(null);
      appendLine(line);
    },
    addDefaultLine() {
      if (appendLine(createDefaultLine(lines.length))) {
        selectLine(lines.length);
      }
    },
    async deleteSelectedLine() {
      const isConfirmed = await confirm({
        title: t('dimensionLines.deleteTitle'),
        message: t('dimensionLines.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        selectLine(null);
        await removeLine(lines[selectedIndex]);
      }
    },
  };
}
