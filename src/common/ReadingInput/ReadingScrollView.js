import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {SINK_FIELD} from './readingState';
import {useStyles} from './styles';

// Around the input, for the field's label above and its border below.
const READING_MARGINS = {top: 32, bottom: 12};

const measureView = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({top: y, bottom: y + height}),
    ),
  );

/**
 * A FormScrollView that keeps the active field above the keypad. Its `ref` has
 * `scrollToView(view)`, which moves a descendant to the top.
 */
export function ReadingScrollView({
  controller,
  ref,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const viewportRef = useRef(null);
  const scrollViewRef = useRef(null);
  const contentTopRef = useRef(null);

  async function scrollBy(view, getDistance) {
    if (!view || !viewportRef.current) {
      return;
    }
    // The offset is measured too: the last scroll event can be older than the layout.
    const [target, viewport, content] = await Promise.all(
      [view, viewportRef.current, contentTopRef.current].map(measureView),
    );
    const distance = getDistance(target, viewport);
    if (distance !== 0) {
      const y = Math.max(0, viewport.top - content.top + distance);
      scrollViewRef.current?.scrollTo({y, animated: false});
    }
  }

  function revealActiveField() {
    const {activeField} = controller.getState();
    if (activeField === SINK_FIELD) {
      return;
    }
    scrollBy(controller.getInput(activeField), (field, viewport) => {
      const hiddenBelow =
        field.bottom + READING_MARGINS.bottom - viewport.bottom;
      const hiddenAbove = viewport.top - field.top + READING_MARGINS.top;
      return hiddenBelow > 0 ? hiddenBelow : -Math.max(0, hiddenAbove);
    });
  }

  // A subscription, so that a focus move does not re-render the scroll view.
  const handleFieldChange = useEffectEvent(revealActiveField);
  useEffect(() => {
    let {activeField} = controller.getState();
    return controller.subscribe(() => {
      if (controller.getState().activeField !== activeField) {
        activeField = controller.getState().activeField;
        handleFieldChange();
      }
    });
  }, [controller]);

  useImperativeHandle(ref, () => ({
    scrollToView: view =>
      scrollBy(view, (target, viewport) => target.top - viewport.top),
  }));

  return (
    <View
      ref={viewportRef}
      onLayout={revealActiveField}
      style={styles.viewport}>
      <FormScrollView {...scrollViewProps} ref={scrollViewRef}>
        <View
          ref={contentTopRef}
          collapsable={false}
          style={styles.contentTop}
        />
        {children}
      </FormScrollView>
    </View>
  );
}
