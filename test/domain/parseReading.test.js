import fc from 'fast-check';
import {
  parseBottomOffset,
  parseReading,
  parseSizeRule,
} from 'domain/parseReading';

describe('parseReading', () => {
  test.each([
    ['1,234', 1234],
    ['1.234', 1234],
    ['1234', 1234],
    ['1.234m', 1234],
    ['2,345 m', 2345],
    ['123.4cm', 1234],
    ['123,4 CM', 1234],
    ['1234mm', 1234],
    [' 2345 mm ', 2345],
    ['1,2345m', 1235],
    ['1.2344m', 1234],
    ['1.001', 1001],
    ['0.5005', 501],
    ['1198.5', 1199],
    ['.85', 850],
    ['0.050', 50],
    ['50', 50],
    ['2', 2000],
    ['10', 10000],
    ['10000', 10000],
    ['1.234\t', 1234],
  ])('reads %j as %i mm', (text, expectedMm) => {
    expect(parseReading(text).valueMm).toBe(expectedMm);
  });

  test.each([
    '0',
    '0.049',
    '10.001',
    '19.999',
    '20',
    '49',
    '10001',
    '4 cm',
    '15mm',
    '12 m',
  ])('refuses %j as out of range', text => {
    expect(parseReading(text)).toEqual({
      error: 'outOfRange',
      minMm: 50,
      maxMm: 10000,
    });
  });

  test.each([
    'abc',
    'm',
    '1.2m2',
    '1.2ft',
    '-1m',
    '5\' 3 1/4"',
    '1.2341.236',
    '1,234.5',
    '45.0°',
    '1e3',
    '@E255',
    '1.2ö5',
    '&:é"\'',
    '+.ěšč',
    '',
    '.',
  ])('refuses %j as unparseable', text => {
    expect(parseReading(text)).toEqual({error: 'unparseable'});
  });

  test('gives the same value in every unit', () => {
    const property = fc.property(fc.integer({min: 50, max: 10000}), valueMm => {
      const texts = [
        `${valueMm}`,
        `${(valueMm / 10).toFixed(1)} cm`,
        (valueMm / 1000).toFixed(3),
      ];
      expect(texts.map(text => parseReading(text).valueMm)).toEqual([
        valueMm,
        valueMm,
        valueMm,
      ]);
    });
    fc.assert(property, {seed: 1, numRuns: 500});
  });
});

describe('parseBottomOffset', () => {
  test.each([
    ['0', 0],
    ['15', 15],
    ['700', 700],
    ['0.7', 700],
    ['1 m', 1000],
  ])('reads %j as %i mm', (text, expectedMm) => {
    expect(parseBottomOffset(text).valueMm).toBe(expectedMm);
  });

  test('refuses more than 10000 mm', () => {
    expect(parseBottomOffset('10001').error).toBe('outOfRange');
  });
});

describe('parseSizeRule', () => {
  test.each([
    ['0', 0],
    ['5', 5],
    ['200', 200],
  ])('reads %j as %i mm', (text, expectedMm) => {
    expect(parseSizeRule(text).valueMm).toBe(expectedMm);
  });

  test('refuses more than 200 mm', () => {
    expect(parseSizeRule('201')).toEqual({
      error: 'outOfRange',
      minMm: 0,
      maxMm: 200,
    });
  });

  test('refuses a fraction', () => {
    expect(parseSizeRule('1.5').error).toBe('unparseable');
  });
});
