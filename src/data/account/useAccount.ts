import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { Account, Role } from '@/domain/models';

import { getCachedAccount } from './accountCache';
import { useAccountScope } from './AccountScopeContext';

/** Returns the account with any pending role change applied, or undefined before the first sync. */
export function useOptionalAccount(): Account | undefined {
  const { queryClient, recordReader, writeQueue } = useAccountScope();
  const pendingRole = useStore(writeQueue.store, (state) => findPendingRole(state.writes));
  const account = useSyncExternalStore(
    recordReader.subscribe,
    () => getCachedAccount(queryClient)?.account,
  );

  return useMemo(
    () => (account && pendingRole ? { ...account, role: pendingRole } : account),
    [account, pendingRole],
  );
}

export function useAccount(): Account {
  const account = useOptionalAccount();

  if (!account) {
    throw new Error('useAccount requires a completed first sync');
  }

  return account;
}

function findPendingRole(writes: readonly QueuedWrite[]): Role | undefined {
  return writes
    .flatMap(({ operation, failure }) =>
      operation.type === 'setRole' && !failure ? [operation.role] : [],
    )
    .at(-1);
}
