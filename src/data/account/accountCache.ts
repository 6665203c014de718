import type { QueryClient } from '@tanstack/react-query';

import type { Account } from '@/domain/models';

const ACCOUNT_QUERY_KEY = ['account'] as const;

/** The result of the last complete sync. It is absent until every feed has been downloaded once. */
export interface CachedAccount {
  account: Account;
  syncedAt: string;
}

export function getCachedAccount(queryClient: QueryClient): CachedAccount | undefined {
  return queryClient.getQueryData(ACCOUNT_QUERY_KEY);
}

export function setCachedAccount(queryClient: QueryClient, account: Account): void {
  queryClient.setQueryData<CachedAccount>(ACCOUNT_QUERY_KEY, {
    account,
    syncedAt: new Date().toISOString(),
  });
}
