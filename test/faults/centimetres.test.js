import {LIMITS} from 'domain/limits';
import {parseReading} from 'domain/parseReading';
import {createLengthFormat} from 'localization/formatLength';

test.each(['en', 'de'])(
  'every reading shown in cm in %s has one decimal at most, and parses back',
  language => {
    const {formatLengthWithUnit} = createLengthFormat(language, 'cm');
    const readings = Array.from(
      {length: LIMITS.maxReadingMm - LIMITS.minReadingMm + 1},
      (_, index) => LIMITS.minReadingMm + index,
    );

    const alteredReadings = readings.filter(valueMm => {
      const text = formatLengthWithUnit(valueMm);
      return /[.,]\d\d/.test(text) || parseReading(text).valueMm !== valueMm;
    });

    expect(alteredReadings).toEqual([]);
  },
);
