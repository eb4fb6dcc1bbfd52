import {memo} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {listPhotos} from 'store/photos/queries';
import {PhotoSection} from './PhotoSection';

/** The opening may not be stored yet: `ensureOpeningStored` runs before any picker. */
export const PhotoStrip = memo(function PhotoStripQuery(props) {
  const query = useStoreQuery(listPhotos, props.openingId);
  return <PhotoSection key={props.openingId} {...props} query={query} />;
});
