import {memo} from 'react';
import {listPhotos} from 'store/photos/queries';
import {PhotoSection} from './PhotoSection';
import {useOpeningRecords} from './useOpeningRecords';

/** The opening may not be stored yet: `ensureOpeningStored` runs before any picker. */
export const PhotoStrip = memo(function PhotoStripQuery(props) {
  const query = useOpeningRecords(listPhotos, props.openingId);
  return <PhotoSection key={props.openingId} {...props} query={query} />;
});
