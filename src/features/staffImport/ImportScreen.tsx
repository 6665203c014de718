import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/data/account/useAccount';

import { CreditsPreview } from './CreditsPreview';
import { ImportFlow } from './ImportFlow';
import { PeoplePreview } from './PeoplePreview';

export function ImportScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const { role } = useAccount();

  if (role !== 'hr') {
    return <Redirect href="/staff" />;
  }

  return kind === 'credits' ? (
    <ImportFlow key="credits" kind="credits" Preview={CreditsPreview} />
  ) : (
    <ImportFlow key="people" kind="people" Preview={PeoplePreview} />
  );
}
