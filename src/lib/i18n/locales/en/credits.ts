export const credits = {
  newTitle: 'Add credit',
  editTitle: 'Edit credit',
  fields: {
    title: 'Title',
    titlePlaceholder: 'As on the certificate',
    kind: 'Kind',
    points: 'Points',
    pointsHint: '1 to 50',
    completedOn: 'Completed on',
    course: 'Course',
    coursePlaceholder: 'Link a catalog course',
    courseUnavailable: 'A catalog course',
    certificate: 'Certificate',
    certificateHint: 'Choose several photos to enter them one after another.',
    details: 'Provider and document number',
    provider: 'Provider',
    documentNumber: 'Document number',
  },
  errors: {
    titleRequired: 'Enter a title',
    pointsRange: 'Enter 1 to 50',
  },
  alreadyRecorded: {
    message: 'A course counts once for each person.',
    action: 'Open the entry',
  },
  split: {
    partLabel: '({{partNumber}} of {{partCount}})',
    offer:
      'One entry holds up to 50 points. Record all {{points}} as entries that share one certificate.',
    action: 'Record as {{parts}}',
    member:
      'One of {{partCount}} parts, {{points}} in all. The parts share their kind, date and certificate.',
  },
  outsideCycle: "This date is outside every cycle, so the points won't count.",
  duplicate: 'An entry with this title, date and points already exists. You can still save.',
  portalNote: "Recording here doesn't register the points on the official portal.",
  saveAndAdd: 'Save and add another',
  batch: {
    progress: 'Photo {{photoNumber}} of {{photoCount}}',
    saveAndNext: 'Save and next',
    skip: 'Skip photo',
  },
  recorded: '{{points}} recorded',
  saved: 'Changes saved',
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    splitTitle: 'Delete all {{partCount}} parts?',
    message: "“{{title}}” and its {{points}} will be removed. This can't be undone.",
    messageWithCertificate:
      "“{{title}}”, its {{points}} and its certificate will be removed. This can't be undone.",
    done: 'Entry deleted',
  },
} as const;
