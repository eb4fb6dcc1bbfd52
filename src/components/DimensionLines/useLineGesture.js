import {useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  createLine,
  findLineIndex,
  findLinePart,
  isLongEnough,
  moveLinePart,
} from 'domain/dimensionLines';

const MIN_DRAG_DISTANCE = 6;

/**
 * A tap selects a line. A drag moves the part of the selected line that it
 * starts on, and anywhere else draws a new line. `frame` is the photo's
 * `{x, y, width, height}` in the gesture's view. `drag` is `{index, line}`.
 */
export function useLineGesture({editor, frame, isEnabled}) {
  const [drag, setDrag] = useState(null);
  // The pan reports its translation from where it activates, not from the touch.
  const touchPointRef = useRef(null);
  const {lines, selectedIndex} = editor;
  const toPhotoPoint = event => ({x: event.x - frame.x, y: event.y - frame.y});

  function getDrag(event) {
    const start = touchPointRef.current;
    const point = toPhotoPoint(event);
    const selectedLine = lines[selectedIndex];
    const part = selectedLine && findLinePart(selectedLine, start, frame);
    if (!part) {
      return {index: lines.length, line: createLine(start, point, frame)};
    }
    const offset = {
      dx: (point.x - start.x) / frame.width,
      dy: (point.y - start.y) / frame.height,
    };
    return {
      index: selectedIndex,
      line: moveLinePart(selectedLine, part, offset),
    };
  }

  function commitDrag({index, line}) {
    if (!isLongEnough(line, frame)) {
      return;
    }
    if (index === selectedIndex) {
      editor.changeSelectedLine(line);
    } else {
      editor.addDrawnLine(line);
    }
  }

  const pan = Gesture.Pan()
    .withTestId('line-pan')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(event => {
      touchPointRef.current = toPhotoPoint(event);
    })
    .onUpdate(event => setDrag(getDrag(event)))
    .onEnd((event, isSuccess) => isSuccess && commitDrag(getDrag(event)))
    .onFinalize(() => setDrag(null));

  const tap = Gesture.Tap()
    .withTestId('line-tap')
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(event =>
      editor.selectLine(findLineIndex(lines, toPhotoPoint(event), frame)),
    );

  return {gesture: Gesture.Race(pan, tap), drag};
}
