import type { components } from '@/generated/api';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Article = Schemas['Article'];
export type ArticleTopic = Schemas['ArticleTopic'];
export type Course = Schemas['Course'];
export type CourseFormat = Schemas['CourseFormat'];
export type CourseKind = Schemas['CourseKind'];
export type CreditEntry = Schemas['CreditEntry'];
export type EducationKind = Schemas['EducationKind'];
export type EducationLevel = Schemas['EducationLevel'];
export type EducationRecord = Schemas['EducationRecord'];
export type Message = Schemas['Message'];
export type NewMessage = Schemas['NewMessage'];
export type PlanItem = Schemas['PlanItem'];
export type PlanItemStatus = Schemas['PlanItemStatus'];
export type Reminder = Schemas['Reminder'];
export type ReminderType = Schemas['ReminderType'];
export type Role = Schemas['Role'];
export type SelectableRole = Schemas['AccountUpdate']['role'];
export type Specialty = Schemas['Specialty'];
export type Thread = Schemas['Thread'];
export type ThreadStatus = Schemas['ThreadStatus'];
export type ThreadTopic = Schemas['ThreadTopic'];

type DefaultedPersonField = 'yearlyTarget' | 'cycleTarget' | 'programTarget' | 'previousCycles';

/** The defaulted fields are optional in a request, but the server and the app always set them. */
export type Person = Schemas['Person'] & Required<Pick<Schemas['Person'], DefaultedPersonField>>;
