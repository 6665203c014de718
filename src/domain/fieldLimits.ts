// server/api/openapi.yaml owns these values; fieldLimits.test.ts compares the two.

export const MAX_LENGTHS = {
  email: 254,
  title: 500,
  displayLabel: 200,
  department: 200,
  employeeNumber: 50,
  provider: 500,
  institution: 500,
  documentNumber: 100,
  messageBody: 2000,
  articleBody: 20000,
} as const;

export const INTEGER_RANGES = {
  creditPoints: { minimum: 1, maximum: 50 },
  coursePoints: { minimum: 1, maximum: 2000 },
  yearlyTarget: { minimum: 1, maximum: 1000 },
  cycleTarget: { minimum: 1, maximum: 5000 },
  programTarget: { minimum: 0, maximum: 5000 },
} as const;

export const MAX_ITEM_COUNTS = {
  upsertItems: 500,
  feedPage: 1000,
  previousCycles: 20,
} as const;
