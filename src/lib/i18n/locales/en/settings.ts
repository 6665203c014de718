export const settings = {
  title: 'Settings',
  account: 'Account',
  consultantAccess: 'An administrator manages your access',
  staffProfiles: 'Staff profiles',
  roleChange: {
    confirm: 'Switch',
    hr: {
      action: 'Switch to an HR account',
      description: 'Track points for up to {{limit}} people',
      title: 'Switch to an HR account?',
      message:
        'Your profile and records stay, and you can add staff. You can switch back as long as you have only one profile.',
      done: 'This is now an HR account',
    },
    specialist: {
      action: 'Switch to a specialist account',
      description: 'Track only your own points',
      title: 'Switch to a specialist account?',
      message:
        'The profile and its records stay. The staff tools are hidden until you switch back.',
      done: 'This is now a specialist account',
    },
  },
  deletion: {
    title: 'Delete account',
    export: {
      title: 'Keep a copy first',
      message: 'Your next accreditation needs these records. Save them with their certificates.',
      staffMessage:
        "Your staff need these records for accreditation. Save each person's portfolio with its certificates.",
      action: 'Export portfolio',
    },
    lost: 'What will be deleted',
    kept: 'What stays',
    records: {
      people: 'Profiles',
      credits: 'Credit entries',
      files: 'Certificates and scans',
      education: 'Education records',
      plan: 'Courses in plans',
      reminders: 'Reminders',
      threads: 'Support questions',
    },
    consultant: {
      access: 'Your consultant access',
      accessDescription: 'Only an administrator can grant it again.',
      content: 'Your articles and replies',
      contentDescription: 'Readers keep them, with no link to you.',
    },
    consequences:
      'You will be signed out on every phone, and your data will be erased from the server within 30 days. Signing in with this email again starts an empty account.',
    offlineTitle: "You're offline",
    offlineMessage: 'Connect to the internet to delete your account.',
    acknowledge: "I understand this can't be undone",
    confirmTitle: 'Delete this account forever?',
    confirmMessage: 'No one will be able to restore {{email}} or its records.',
    confirm: 'Delete forever',
    keep: 'Keep account',
  },
} as const;
