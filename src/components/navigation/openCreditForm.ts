import { router } from 'expo-router';

/** Opens the form of a new entry. With `courseId`, that course prefills it. */
export function openCreditForm(personId: string, courseId?: string): void {
  router.navigate({ pathname: '/credit/new', params: { personId, courseId } });
}
