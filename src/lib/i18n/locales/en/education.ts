export const education = {
  title: 'Education history',
  newTitle: 'Add education',
  editTitle: 'Edit education',
  kinds: { diploma: 'Diploma', certification: 'Certification', retraining: 'Retraining' },
  sections: { diploma: 'Diplomas', certification: 'Certifications', retraining: 'Retraining' },
  descriptions: {
    diploma: 'College, university, internship or residency',
    certification: 'Specialist certificate or accreditation',
    retraining: 'Professional retraining in a new specialty',
  },
  empty: {
    title: 'No education recorded yet',
    message: 'Diplomas, certifications and retraining that you add here go into the portfolio.',
  },
  fields: {
    kind: 'Kind',
    title: 'Title',
    titlePlaceholder: 'Specialty or qualification',
    issuedOn: 'Issued on',
    institution: 'Institution',
    documentNumber: 'Document number',
    scan: 'Scan',
  },
  errors: { titleRequired: 'Enter a title' },
  saved: 'Education saved',
  delete: {
    action: 'Delete record',
    title: 'Delete this record?',
    message: "“{{title}}” will be removed. This can't be undone.",
    messageWithScan: "“{{title}}” and its scan will be removed. This can't be undone.",
    done: 'Record deleted',
  },
} as const;
