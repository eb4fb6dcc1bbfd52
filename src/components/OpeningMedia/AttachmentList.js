import {memo} from 'react';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {listAttachments} from 'store/attachments/queries';
import {AttachmentSection} from './AttachmentSection';

/** The opening may not be stored yet: `ensureOpeningStored` runs before the picker. */
export const AttachmentList = memo(function AttachmentListQuery(props) {
  const query = useStoreQuery(listAttachments, props.openingId);
  return <AttachmentSection key={props.openingId} {...props} query={query} />;
});
