import {useEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import {IconButton} from 'common/IconButton/IconButton';
import {hasElementSize} from 'domain/drawing/layOutSet';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

// Add element drops its text when the chips need the room.
const TYPICAL_CHIP_WIDTH = 90;
const ADD_CHIP_AND_MARGINS_WIDTH = 180;
// Part of the previous chip stays visible, to show that the row scrolls.
const SCROLL_MARGIN = 56;

export function ElementChips({editor, showsErrors, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef([]);
  const {elements, selectedIndex, selectElement, addElement} = editor;
  const {width, fontScale} = useWindowDimensions();
  const isCrowded =
    elements.length > 2 ||
    (elements.length * TYPICAL_CHIP_WIDTH + ADD_CHIP_AND_MARGINS_WIDTH) *
      fontScale >
      width;

  function revealSelectedChip() {
    const offset = chipOffsetsRef.current[selectedIndex];
    if (offset !== undefined) {
      scrollViewRef.current?.scrollTo({x: Math.max(0, offset - SCROLL_MARGIN)});
    }
  }
  useEffect(revealSelectedChip, [selectedIndex]);

  function handleChipLayout(index, {nativeEvent}) {
    chipOffsetsRef.current[index] = nativeEvent.layout.x;
    if (index === selectedIndex) {
      revealSelectedChip();
    }
  }

  return (
    <View style={styles.chipRow}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}>
        <View
          role="radiogroup"
          aria-label={t('setEditor.elements')}
          style={styles.chipRow}>
          {elements.map((element, index) => {
            const params = {
              number: index + 1,
              kind: t(`elementKinds.${element.kind}`),
            };
            const hasError = showsErrors && !hasElementSize(element);
            return (
              <Chip
                key={index}
                label={t('setEditor.elementChip', params)}
                aria-label={
                  hasError
                    ? t('setEditor.incompleteElementName', params)
                    : t('setEditor.elementName', params)
                }
                icon={hasError ? 'circle-alert' : undefined}
                color={hasError ? 'errorText' : 'text'}
                isSelected={index === selectedIndex}
                onLayout={event => handleChipLayout(index, event)}
                onPress={() => selectElement(index)}
              />
            );
          })}
        </View>
      </ScrollView>
      {!isReadOnly &&
        (isCrowded ? (
          <IconButton
            icon="plus"
            color="accentText"
            label={t('setEditor.addElement')}
            onPress={addElement}
            style={styles.addButton}
          />
        ) : (
          <Chip
            icon="plus"
            color="accentText"
            label={t('setEditor.addElement')}
            onPress={addElement}
          />
        ))}
    </View>
  );
}
