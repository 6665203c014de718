import { useAccount } from '@/data/account/useAccount';
import { useCollection } from '@/data/records/useCollection';

/** Onboarding ends when its person is queued, so that it also completes offline. */
export function useNeedsOnboarding(): boolean {
  const { isNew } = useAccount();
  const people = useCollection('people').listedRecords;

  return isNew && people.length === 0;
}
