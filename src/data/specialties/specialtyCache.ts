import type { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/api/httpClient';
import { fetchSpecialties } from '@/api/specialties';
import type { Specialty } from '@/domain/models';

const SPECIALTIES_QUERY_KEY = ['specialties'] as const;
const STALE_TIME_MS = 60 * 60 * 1000;
const NO_SPECIALTIES: readonly Specialty[] = [];

export function getCachedSpecialties(queryClient: QueryClient): readonly Specialty[] {
  return queryClient.getQueryData(SPECIALTIES_QUERY_KEY) ?? NO_SPECIALTIES;
}

export async function updateCachedSpecialties(
  http: HttpClient,
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.fetchQuery({
    queryKey: SPECIALTIES_QUERY_KEY,
    queryFn: () => fetchSpecialties(http),
    staleTime: STALE_TIME_MS,
  });
}
