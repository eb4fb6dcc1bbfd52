import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {getAlignedOffset} from 'domain/getAlignedOffset';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ElementActions({editor}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {elements, selectedIndex, moveSelected} = editor;
  const alignedOffset = getAlignedOffset(elements, selectedIndex);
  const canAlign =
    alignedOffset !== null &&
    alignedOffset !== elements[selectedIndex].bottomOffset;
  return (
    <View style={styles.actionRow}>
      <IconButton
        icon="arrow-left"
        label={t('setEditor.moveLeft')}
        isDisabled={selectedIndex === 0}
        onPress={() => moveSelected(-1)}
      />
      <IconButton
        icon="arrow-right"
        label={t('setEditor.moveRight')}
        isDisabled={selectedIndex === elements.length - 1}
        onPress={() => moveSelected(1)}
      />
      <View style={styles.alignAction}>
        <Button
          isCompact
          variant="text"
          icon="arrow-up"
          label={t('setEditor.alignTop')}
          isDisabled={!canAlign}
          onPress={editor.alignTop}
        />
      </View>
      <IconButton
        icon="trash"
        color="errorText"
        label={t('setEditor.removeElement')}
        onPress={editor.removeSelected}
      />
    </View>
  );
}
