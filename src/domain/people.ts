import type { Person, Role, Specialty } from './models';

export type Targets = Pick<Person, 'yearlyTarget' | 'cycleTarget' | 'programTarget'>;

export const EDUCATION_LEVELS = ['higher', 'secondary'] as const;

export const PERSON_LIMITS: Record<Role, number> = { specialist: 1, hr: 200, consultant: 0 };

export function getDefaultTargets(specialty: Specialty | undefined): Targets {
  return {
    yearlyTarget: specialty?.yearlyTarget ?? 50,
    cycleTarget: specialty?.cycleTarget ?? 250,
    programTarget: 72,
  };
}
