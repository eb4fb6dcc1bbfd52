import {evaluateOpening} from 'domain/evaluateOpening';
import {READINGS, SIZE_RULES, buildOpening, buildWindowSet} from './fixtures';

const evaluate = (values, windowSet) =>
  evaluateOpening(buildOpening(values), SIZE_RULES, windowSet);
const getWarningCodes = (values, windowSet) =>
  evaluate(values, windowSet).warnings.map(warning => warning.code);

describe('recommended frame', () => {
  test('deducts the clearances from the smallest readings', () => {
    expect(evaluate(READINGS)).toMatchObject({
      width: 1198,
      height: 1497,
      frame: {width: 1168, height: 1447},
    });
  });

  test.each([{wTop: 1200}, {hLeft: 1500}, {}])('is absent for %j', values => {
    expect(evaluate(values)).toMatchObject({frame: null, hasError: false});
  });

  test('is an error at a height of 0', () => {
    expect(evaluate({...READINGS, hLeft: 50})).toMatchObject({
      frame: null,
      hasError: true,
    });
  });

  test('is an error at a negative width, also without a height', () => {
    const evaluation = evaluateOpening(buildOpening({wTop: 100}), {
      ...SIZE_RULES,
      gapSide: 60,
    });
    expect(evaluation.warnings[0].code).toBe('frameTooSmall');
  });

  test('is valid at a height of 1 mm', () => {
    expect(evaluate({...READINGS, hLeft: 51}).frame.height).toBe(1);
  });
});

describe('opening check', () => {
  test('accepts differences equal to the thresholds', () => {
    const values = {
      ...READINGS,
      wBottom: 1203,
      hLeft: 1502,
      diag1: 1900,
      diag2: 1905,
    };
    expect(getWarningCodes(values)).toEqual([]);
  });

  test('names the extreme widths when they spread too far', () => {
    expect(evaluate({...READINGS, wBottom: 1204}).warnings).toEqual([
      {
        code: 'widthSpread',
        fields: ['wMid', 'wBottom'],
        differenceMm: 6,
        limitMm: 5,
      },
    ]);
  });

  test('warns when the heights spread too far', () => {
    expect(getWarningCodes({...READINGS, hLeft: 1503})).toEqual([
      'heightSpread',
    ]);
  });

  test('warns when the diagonals differ too much', () => {
    expect(getWarningCodes({...READINGS, diag1: 1900, diag2: 1910})).toEqual([
      'outOfSquare',
    ]);
  });

  test('ignores a single diagonal', () => {
    expect(getWarningCodes({...READINGS, diag1: 1900})).toEqual([]);
  });

  test('accepts two widths and two heights as complete', () => {
    expect(getWarningCodes({...READINGS, wMid: null, hCentre: null})).toEqual(
      [],
    );
  });

  test('names the empty fields when only one height is entered', () => {
    expect(
      evaluate({...READINGS, hCentre: null, hRight: null}).warnings,
    ).toEqual([
      {
        code: 'incomplete',
        fields: ['hCentre', 'hRight'],
        widthCount: 3,
        heightCount: 1,
      },
    ]);
  });
});

describe('set', () => {
  const mixedSet = buildWindowSet(
    {width: 800, height: 1400},
    {width: 900, height: 2100},
  );

  test('is as wide as its elements together, and as high as the highest', () => {
    expect(evaluate({}, mixedSet).set.size).toEqual({
      width: 1700,
      height: 2100,
    });
  });

  test('includes the bottom offset in its height', () => {
    const windowSet = buildWindowSet({
      width: 800,
      height: 1400,
      bottomOffset: 800,
    });
    expect(evaluate({}, windowSet).set.size.height).toBe(2200);
  });

  test('warns by how much it exceeds the frame', () => {
    expect(evaluate(READINGS, mixedSet).warnings).toMatchObject([
      {code: 'setTooWide', excessMm: 532},
      {code: 'setTooHigh', excessMm: 653},
    ]);
  });

  test('fits when it equals the frame', () => {
    expect(
      getWarningCodes(READINGS, buildWindowSet({width: 1168, height: 1447})),
    ).toEqual([]);
  });

  test('has no spare size without a frame', () => {
    expect(evaluate({}, mixedSet).set.spare).toBeNull();
  });

  test('gives the size to order', () => {
    expect(evaluate(READINGS, mixedSet).orderSize).toEqual({
      width: 1700,
      height: 2100,
    });
  });
});
