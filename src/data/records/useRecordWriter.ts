import { useAccountScope } from '@/data/account/AccountScopeContext';

import type { RecordWriter } from './recordWriter';

export function useRecordWriter(): RecordWriter {
  return useAccountScope().recordWriter;
}
