import { randomUUID } from 'node:crypto';

import { addDaysToDate, toDateString } from '@/domain/dates';
import type {
  Course,
  CreditEntry,
  EducationRecord,
  Person,
  Reminder,
  Specialty,
} from '@/domain/models';

export function getDateFromToday(dayCount = 0): string {
  return addDaysToDate(toDateString(new Date()), dayCount);
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: randomUUID(),
    displayLabel: 'Olga Lebedeva',
    specialtyId: 'cardiology',
    educationLevel: 'higher',
    cycleStart: getDateFromToday(-30),
    yearlyTarget: 50,
    cycleTarget: 250,
    programTarget: 72,
    previousCycles: [],
    ...overrides,
  };
}

export function buildCreditEntry(overrides: Partial<CreditEntry> = {}): CreditEntry {
  return {
    id: randomUUID(),
    personId: randomUUID(),
    title: 'National Cardiology Congress',
    kind: 'event',
    points: 12,
    completedOn: getDateFromToday(),
    ...overrides,
  };
}

export function buildEducationRecord(overrides: Partial<EducationRecord> = {}): EducationRecord {
  return {
    id: randomUUID(),
    personId: randomUUID(),
    kind: 'diploma',
    title: 'General Medicine',
    issuedOn: '2012-06-28',
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    personId: randomUUID(),
    type: 'periodicStudy',
    rule: `${getDateFromToday(1)}T19:00/P1W`,
    enabled: true,
    ...overrides,
  };
}

export function buildSpecialty(overrides: Partial<Specialty> = {}): Specialty {
  return {
    id: 'cardiology',
    name: 'Cardiology',
    nameRu: 'Кардиология',
    educationLevel: 'higher',
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  const id = overrides.id ?? randomUUID();
  const startDate = overrides.startDate ?? getDateFromToday(14);

  return {
    id,
    code: `CRD-${id.slice(0, 8)}`,
    title: 'Clinical Electrocardiography',
    description: 'Five days of guided ECG reading.',
    specialtyIds: ['cardiology'],
    kind: 'program',
    format: 'online',
    points: 18,
    startDate,
    endDate: startDate,
    provider: 'Northern Institute of Postgraduate Medicine',
    status: 'active',
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Ends on the day before the default cycle of `buildPerson` starts. */
export function buildPreviousCycle(): Person['previousCycles'][number] {
  return {
    startDate: getDateFromToday(-1800),
    endDate: getDateFromToday(-31),
    yearlyTarget: 36,
    cycleTarget: 144,
  };
}
