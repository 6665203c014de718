import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useCollection } from '@/data/records/useCollection';
import { type AttachmentRecord, getAttachedFileUri } from '@/domain/attachments';

import type { Upload } from './uploadQueue';

export interface UnsentUpload extends Upload {
  /** The first record that refers to the file. */
  record: AttachmentRecord;
}

/** Returns the Pending and Failed uploads that a record still needs, oldest first. */
export function useUnsentUploads(): UnsentUpload[] {
  const { uploadQueue } = useAccountScope().attachments;
  const uploads = useStore(uploadQueue.store, (state) => state.uploads);
  const creditEntries = useCollection('credits').listedRecords;
  const educationRecords = useCollection('education').listedRecords;

  return useMemo(() => {
    const records = [...creditEntries, ...educationRecords];

    return uploads
      .filter((upload) => upload.state.status !== 'finished')
      .flatMap((upload) => {
        const record = records.find((item) => getAttachedFileUri(item) === upload.fileUri);

        return record ? [{ ...upload, record }] : [];
      });
  }, [uploads, creditEntries, educationRecords]);
}
