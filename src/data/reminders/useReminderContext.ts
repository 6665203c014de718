import { useCourse } from '@/data/catalog/useCatalog';
import { usePersonCollection } from '@/data/records/useCollection';
import type { Person, Reminder } from '@/domain/models';
import type { ReminderContext } from '@/domain/reminderForecast';

export function useReminderContext(
  person: Person,
  courseId: Reminder['courseId'],
): ReminderContext {
  return {
    person,
    entries: usePersonCollection('credits', person.id).records,
    planItems: usePersonCollection('plan', person.id).records,
    course: useCourse(courseId),
  };
}
