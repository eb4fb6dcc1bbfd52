import {openingSchema} from 'domain/schemas';

export const SIZE_RULES = {
  gapSide: 15,
  gapTop: 20,
  gapBottom: 30,
  tolDiff: 5,
  tolDiag: 5,
};

/** Readings that give a frame of 1168 × 1447 with SIZE_RULES, and no warning. */
export const READINGS = {
  wTop: 1200,
  wMid: 1198,
  wBottom: 1202,
  hLeft: 1500,
  hCentre: 1500,
  hRight: 1497,
};

export function buildOpening(values) {
  return openingSchema.parse({label: 'W1', type: 'window', ...values});
}

export function buildWindowSet(...elements) {
  return {
    name: 'Set',
    elements: elements.map(element => ({
      kind: 'fixed',
      bottomOffset: 0,
      ...element,
    })),
  };
}
