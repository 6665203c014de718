import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { AccountScopeContext } from '@/data/account/AccountScopeContext';
import { useOptionalAccount } from '@/data/account/useAccount';
import { useSession } from '@/data/session/useSession';

import { AccountStack } from './AccountStack';
import { FirstSyncScreen } from './FirstSyncScreen';

export function SignedInLayout(): ReactElement | null {
  const { scope } = useSession();

  if (!scope) {
    return null;
  }

  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <OverlayProvider>
          <AccountContent />
        </OverlayProvider>
      </QueryClientProvider>
    </AccountScopeContext>
  );
}

// An empty cache does not mean an empty account, so routing waits for the server's data.
function AccountContent(): ReactElement {
  return useOptionalAccount() ? <AccountStack /> : <FirstSyncScreen />;
}
