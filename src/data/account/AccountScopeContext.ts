import { createContext, use } from 'react';

import type { AccountScope } from './accountScope';

export const AccountScopeContext = createContext<AccountScope | undefined>(undefined);

export function useAccountScope(): AccountScope {
  const scope = use(AccountScopeContext);

  if (!scope) {
    throw new Error('useAccountScope requires an AccountScopeContext provider');
  }

  return scope;
}
