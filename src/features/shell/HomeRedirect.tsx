import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/data/account/useAccount';

import { useNeedsOnboarding } from './useNeedsOnboarding';

export function HomeRedirect(): ReactElement {
  const { role } = useAccount();

  if (useNeedsOnboarding()) {
    return <Redirect href="/onboarding" />;
  }

  return <Redirect href={role === 'consultant' ? '/support' : '/plan'} />;
}
