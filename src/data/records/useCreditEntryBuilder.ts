import { useTranslation } from 'react-i18next';

import type { CreditDraft } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';
import { buildCreditEntries } from '@/domain/splitGroups';
import { useServices } from '@/platform/ServicesContext';

/** Returns a function that turns a draft into entries, with part labels in the app's language. */
export function useCreditEntryBuilder(): (draft: CreditDraft) => CreditEntry[] {
  const { t } = useTranslation('credits');
  const { createId } = useServices();

  return (draft) =>
    buildCreditEntries(draft, {
      createId,
      formatPartLabel: (partNumber, partCount) => t('split.partLabel', { partNumber, partCount }),
    });
}
