import {View} from 'react-native';
import {Footnote, Heading} from 'common/Text/Text';
import {hasMixedHeights} from 'domain/checkWindowSet';
import {HEIGHT_FIELDS, WIDTH_FIELDS} from 'domain/readingFields';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';
import {useDeferredResult} from './useOpeningResult';

// Null stands for no active field.
const SPAN_FIELDS = [null, ...WIDTH_FIELDS, ...HEIGHT_FIELDS];

/** Names the active field and says where to measure it. */
export function GuideCaption() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {windowSet, activeField: field} = useDeferredResult();
  const needsFullSpan =
    windowSet &&
    hasMixedHeights(windowSet.elements) &&
    SPAN_FIELDS.includes(field);
  return (
    <View style={styles.guideCaption}>
      <Heading maxFontSizeMultiplier={1.15}>
        {t(field ? `fields.${field}` : 'opening.guide.idleTitle')}
      </Heading>
      <Footnote>
        {t(
          `opening.guide.${needsFullSpan ? 'fullSpanOnly' : (field ?? 'idle')}`,
        )}
      </Footnote>
    </View>
  );
}
