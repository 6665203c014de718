export const cycle = {
  status: {
    expired: 'Expired',
    atRisk: 'At risk',
    behind: 'Behind',
    noRecords: 'No records',
    onTrack: 'On track',
    complete: 'Complete',
  },
  year: 'Year {{yearNumber}}',
  current: 'Current cycle',
  previous: 'Earlier cycle',
  startNew: 'Start new cycle',
} as const;
