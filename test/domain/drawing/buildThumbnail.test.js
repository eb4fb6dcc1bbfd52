import {buildThumbnail} from 'domain/drawing/buildThumbnail';
import {findShapes, WINDOW_BESIDE_DOOR} from './drawingChecks';

const OPTIONS = {width: 56, height: 56, opening: {type: 'window'}};

test('an opening without a size is a dashed outline', () => {
  expect(buildThumbnail(OPTIONS).shapes).toMatchObject([{role: 'outline'}]);
});

test('a frame keeps its proportions', () => {
  const drawing = buildThumbnail({
    ...OPTIONS,
    frameSize: {width: 2000, height: 1000},
  });
  const [frame] = findShapes(drawing, 'frame');

  expect(frame.width / frame.height).toBeCloseTo(2);
});

test('a set replaces the frame', () => {
  const drawing = buildThumbnail({
    ...OPTIONS,
    frameSize: {width: 1712, height: 2108},
    elements: WINDOW_BESIDE_DOOR,
  });

  expect(findShapes(drawing, 'frame')).toHaveLength(2);
});
