import type { CourseSummary } from './courses';
import { buildCourseCredit, findCourseEntry } from './credits';
import type { DateString } from './dates';
import { createDuplicateCheck } from './duplicateCredits';
import { groupByPerson } from './grouping';
import type { CreditEntry, Person } from './models';
import { exceedsEntryLimit } from './splitGroups';

/** The selected people, divided by whether an action on one course applies to them. */
export interface BulkRecipients {
  eligible: Person[];
  /** They have the course already. */
  duplicate: Person[];
  /** The course would take them past `MAX_PERSON_ENTRY_COUNT`. */
  overLimit: Person[];
}

export function classifyCreditRecipients(
  people: readonly Person[],
  entries: readonly CreditEntry[],
  course: CourseSummary,
  completedOn: DateString,
): BulkRecipients {
  const recipients: BulkRecipients = { eligible: [], duplicate: [], overLimit: [] };
  const entriesByPerson = groupByPerson(entries);

  // An imported credit has no `courseId`, so it is recognized by its title, date and points.
  const isDuplicate = createDuplicateCheck(
    entries.filter((entry) => entry.completedOn === completedOn),
  );

  for (const person of people) {
    const personEntries = entriesByPerson.get(person.id) ?? [];
    const credit = { ...buildCourseCredit(course, person.id, completedOn), completedOn };

    if (findCourseEntry(personEntries, person.id, course.id) || isDuplicate(credit)) {
      recipients.duplicate.push(person);
    } else if (exceedsEntryLimit(personEntries.length, course.points)) {
      recipients.overLimit.push(person);
    } else {
      recipients.eligible.push(person);
    }
  }

  return recipients;
}
