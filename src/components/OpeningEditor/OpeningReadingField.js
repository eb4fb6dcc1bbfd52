import {ReadingField} from 'common/ReadingInput/ReadingField';
import {useReading} from './useOpeningResult';

/** Shows a new value at once, before the grid updates its marks. */
export function OpeningReadingField(fieldProps) {
  return (
    <ReadingField {...fieldProps} valueMm={useReading(fieldProps.field)} />
  );
}
