import { router } from 'expo-router';

/** Opens the form of a new entry. With `courseId`, that course prefills it. */
export function openCreditForm(personId: string, courseId?: string): void {
  router.navigate({ pathname: '/credit/new', params: { personId, courseId } });
}

/** Opens the form without a date, so that old training cannot count for this year by oversight. */
export function openEarlierCreditForm(personId: string): void {
  router.navigate({ pathname: '/credit/new', params: { personId, earlier: 'true' } });
}
