import {View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function LineChips({editor, describeLine, isReadOnly, isWrapping}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {lines, selectedIndex} = editor;

  function renderChip(line, index) {
    const number = index + 1;
    const label = describeLine(line);
    const name = label
      ? t('dimensionLines.nameWithLabel', {number, label})
      : t('dimensionLines.name', {number});
    const isSelected = index === selectedIndex;
    return (
      <Chip
        key={index}
        label={label ?? name}
        aria-label={name}
        isSelected={isSelected}
        isDisabled={isReadOnly}
        onPress={() => editor.selectLine(isSelected ? null : index)}
      />
    );
  }

  return (
    <View style={[styles.chips, isWrapping && styles.wrappingChips]}>
      {!isReadOnly && (
        <Chip
          icon="plus"
          color="accentText"
          label={t('dimensionLines.add')}
          onPress={editor.addDefaultLine}
        />
      )}
      {lines.map(renderChip)}
    </View>
  );
}
