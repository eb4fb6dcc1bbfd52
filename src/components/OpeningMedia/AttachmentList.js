import {memo} from 'react';
import {listAttachments} from 'store/attachments/queries';
import {AttachmentSection} from './AttachmentSection';
import {useOpeningRecords} from './useOpeningRecords';

/** The opening may not be stored yet: `ensureOpeningStored` runs before the picker. */
export const AttachmentList = memo(function AttachmentListQuery(props) {
  const query = useOpeningRecords(listAttachments, props.openingId);
  return <AttachmentSection key={props.openingId} {...props} query={query} />;
});
