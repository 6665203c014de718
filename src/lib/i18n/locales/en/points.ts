export const points = {
  earnedInCycle: '{{name}} · {{points}} earned this cycle',
  earnedInPreviousCycle: '{{name}} · {{points}} earned that cycle',
  addEntry: 'Add credit',
  certificate: 'Certificate',
  kinds: { program: 'Courses', event: 'Events' },
  chart: {
    title: 'By cycle year',
    target: 'Target {{target}}',
    yearDescription:
      'Year {{yearNumber}}, {{dates}}: {{earnedPoints}} of {{target}} points, {{programPoints}} from courses and {{eventPoints}} from events',
  },
  uncounted: {
    title: 'Not counted',
    message: 'These dates are outside every cycle. Check the entry or the cycle start.',
  },
  emptyYear: 'Nothing recorded for this year',
  emptyCycle: {
    title: 'No points in this cycle',
    message: 'Record a completed course or event, and it counts toward its year.',
    action: 'Record training',
  },
} as const;
