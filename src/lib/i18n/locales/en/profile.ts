export const profile = {
  consultant: {
    title: 'Accreditation consultant',
    description: 'You answer questions and publish articles.',
    settingsDescription: 'Your account',
  },
  accreditation: {
    title: 'Accreditation',
    readiness: 'Readiness',
    readinessDescription: 'What is done and what is missing',
    education: 'Education history',
    educationDescription: 'Diplomas, certifications, retraining',
    portfolio: 'Portfolio export',
    portfolioDescription: 'A summary with all certificates',
    newCycle: 'Start new cycle',
    newCycleDescription: 'After a new accreditation',
  },
  targets: { yearly: 'Yearly target', cycle: 'Cycle target' },
  cycleStart: 'Cycle start: {{date}}',
  staff: 'Staff',
  appSection: 'App',
  settings: 'Settings',
  settingsDescription: 'Reminders and account',
  sync: {
    title: 'Sync',
    syncedAt: 'Last synced {{time}}',
    pending: 'Pending: {{count}}',
    failed: 'Failed: {{count}}',
  },
  language: 'Language',
  systemDefault: 'Same as phone',
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your data will be removed from this phone. It stays in your account for your next sign-in.',
    unsent_one:
      "{{count}} change hasn't been sent and will be lost. To keep it, let it sync first.",
    unsent_other:
      "{{count}} changes haven't been sent and will be lost. To keep them, let them sync first.",
    discard: 'Discard and sign out',
  },
  version: 'Pentad {{version}}',
  privacy: {
    title: 'Privacy',
    subtitle: 'What is stored and who sees it',
    summary: 'No ads, no tracking',
    summaryDescription:
      'Your records go only to the Pentad server. Nothing is sent to the official portal.',
    storage: 'What is stored',
    access: 'Who sees it',
    control: 'What you control',
    account: {
      title: 'In your account',
      body: 'Your email, profiles, credits, plans, education, reminders, attached files and support messages.',
    },
    device: {
      title: 'On this phone',
      body: 'A copy of your records and the catalog, so the app works offline. Signing out removes it.',
    },
    photos: {
      title: 'Photos',
      body: 'Certificate photos are resized, and their location data is removed before they leave the phone.',
    },
    owner: {
      title: 'You',
      body: "No other user can open your records. An HR account sees only the profiles it created, never a specialist's own account.",
    },
    consultants: {
      title: 'Consultants',
      body: 'They see the questions you send, and never your profiles, points, plans or files.',
    },
    operator: {
      title: 'Server administrators',
      body: 'The people who run the Pentad server have technical access to what it stores.',
    },
    export: {
      title: 'Export',
      body: 'The portfolio export gives you your credits, education and files at any time.',
    },
    deletion: {
      title: 'Deletion',
      body: 'Deleting your account in Settings ends access at once and erases your records within 30 days.',
    },
  },
} as const;
