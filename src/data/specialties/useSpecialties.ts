import { useMemo, useSyncExternalStore } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { Specialty } from '@/domain/models';
import { useLanguage } from '@/lib/i18n/useLanguage';

import { getCachedSpecialties } from './specialtyCache';

export function useSpecialties(): readonly Specialty[] {
  const { queryClient, recordReader } = useAccountScope();

  return useSyncExternalStore(recordReader.subscribe, () => getCachedSpecialties(queryClient));
}

/** Returns a function that names a specialty in the current language, or gives '' if unknown. */
export function useSpecialtyName(): (specialtyId: string) => string {
  const specialties = useSpecialties();
  const language = useLanguage();

  return useMemo(() => {
    const namesById = new Map(
      specialties.map(({ id, name, nameRu }) => [id, (language === 'ru' && nameRu) || name]),
    );

    return (specialtyId) => namesById.get(specialtyId) ?? '';
  }, [specialties, language]);
}
