export const person = {
  name: { label: 'Full name', required: 'Enter a name' },
  educationLevel: 'Education level',
  specialty: {
    label: 'Specialty',
    placeholder: 'Choose from the list',
    required: 'Choose a specialty',
    noMatches: 'Check the spelling, or the education level: each has its own specialties.',
  },
  cycleStart: {
    label: 'Cycle start',
    hint: 'The date of the last accreditation. The five years count from it.',
    overlap: 'The previous cycle runs until {{date}}. Enter a later date',
  },
  cycle: {
    active: 'Year {{year}} of {{yearCount}}, ends {{date}}',
    notStarted: 'The cycle starts {{date}}',
    ended: 'The cycle ended {{date}}',
  },
  uncountedEntries_one:
    'With this date, {{count}} entry will stop counting. After a new accreditation, use “Start new cycle” in Profile instead.',
  uncountedEntries_other:
    'With this date, {{count}} entries will stop counting. After a new accreditation, use “Start new cycle” in Profile instead.',
  targets: {
    title: 'Point targets',
    summary:
      'Points: {{yearlyTarget}} a year, {{cycleTarget}} in all, {{programTarget}} from courses',
    yearly: 'Per year',
    cycle: 'Per cycle',
    program: 'From courses',
    programHint: "The part of the cycle's points that must come from courses, not events.",
  },
  department: 'Department',
  employeeNumber: { label: 'Employee number', duplicate: '{{name}} already has this number' },
  none: {
    title: 'No profile yet',
    message: 'Add a specialty and a cycle start to track points.',
    action: 'Add a profile',
  },
  create: {
    staffTitle: 'Add staff member',
    ownTitle: 'Create your profile',
    profileCount: '{{used}} of {{limit}} profiles',
    added: 'Profile added',
  },
  limit: {
    staffTitle: 'You have reached {{limit}} profiles',
    staffMessage: 'To add another, delete a profile you no longer need.',
    openStaff: 'Open staff list',
    ownTitle: 'You already have a profile',
    ownMessage: 'To keep profiles for other people, switch to an HR account in Settings.',
    openSettings: 'Open Settings',
  },
  edit: {
    title: 'Edit profile',
    saved: 'Profile saved',
  },
  switcher: {
    label: 'Switch person: {{name}}',
    title: 'Choose a person',
    search: 'Name, specialty or department',
    allStaff: 'Staff overview',
  },
  deletion: {
    action: 'Delete profile',
    title: 'Delete {{name}}?',
    message: "This can't be undone. The profile has no records yet.",
    messageWithRecords:
      "This also deletes {{records}}, and any attached files. It can't be undone.",
    done: 'Profile deleted',
    credits_one: '{{count}} credit entry',
    credits_other: '{{count}} credit entries',
    plan_one: '{{count}} course in the plan',
    plan_other: '{{count}} courses in the plan',
    education_one: '{{count}} education record',
    education_other: '{{count}} education records',
    reminders_one: '{{count}} reminder',
    reminders_other: '{{count}} reminders',
  },
} as const;
