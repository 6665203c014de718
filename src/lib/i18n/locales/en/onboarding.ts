export const onboarding = {
  title: 'Welcome',
  role: {
    title: 'How will you use Pentad?',
    specialist: "I'm a specialist",
    specialistDescription: 'I track my own points',
    hr: 'I work in HR',
    hrDescription: 'I track points for up to {{limit}} staff',
  },
  hrSection: 'Your first staff member',
  hrHint: 'You can add the others later, one by one or from a spreadsheet.',
  submit: 'Create plan',
} as const;
