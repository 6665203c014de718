import { useEffect, useState } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useIsOnline } from '@/data/sync/useIsOnline';

import type { AttachmentFile } from './attachmentFiles';

/** Neither `file` nor `error` is set while the file is loading. */
export interface AttachmentFileResult {
  file?: AttachmentFile;
  error?: unknown;
  retry: () => void;
}

/** This is not a react-query query, because those are persisted and a local URI must not be. */
export function useAttachmentFile(fileUri: string): AttachmentFileResult {
  const { getFile } = useAccountScope().attachments;
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ key: string; file?: AttachmentFile; error?: unknown }>();
  const key = `${fileUri} ${retryCount}`;

  useEffect(() => {
    let isCurrent = true;

    getFile(fileUri).then(
      (file) => isCurrent && setResult({ key, file }),
      (error: unknown) => isCurrent && setResult({ key, error }),
    );

    return () => {
      isCurrent = false;
    };
  }, [fileUri, getFile, isOnline, key]);

  return { ...(result?.key === key && result), retry: () => setRetryCount(retryCount + 1) };
}
