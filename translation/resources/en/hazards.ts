export const hazards = {
  add: 'Add dangerous item',
  newTitle: 'New dangerous item',
  title: 'Dangerous item',
  listTitle: 'Dangerous items',
  category: 'Category',
  count: 'Count',
  description: 'Description',
  descriptionPlaceholder: 'What it is and where it lies',
  securedHint: 'Contained, so that nobody can get hurt',
  containment: 'Containment',
  photo: 'Photo',
  delete: 'Delete dangerous item',
  deleteMessage:
    'The record, its photos and its notes are removed from this cleanup. This cannot be undone.',
  emptyTitle: 'No dangerous items',
  safetyReminder:
    'Never put glass, sharps, batteries or chemicals in a bag. Do not touch what you cannot identify: log it here and tell the local authority.',
  emptyClosedMessage: 'None were logged in this cleanup.',
  separateHint: 'Never counted in bag weights or pieces',
  unsecuredCount_one: '{{count, number}} not secured',
  unsecuredCount_other: '{{count, number}} not secured',
};
