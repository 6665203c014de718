import { randomUUID } from 'node:crypto';

import type { CreditDraft } from '@/domain/credits';
import { buildCreditEntries } from '@/domain/splitGroups';

/** Splits `draft` as the app does in English. */
export function buildEnglishEntries(draft: CreditDraft, id?: string) {
  const options = {
    createId: randomUUID,
    formatPartLabel: (partNumber: number, partCount: number) => `(${partNumber} of ${partCount})`,
  };

  return buildCreditEntries(draft, options, id);
}
