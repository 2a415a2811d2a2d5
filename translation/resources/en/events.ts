export const events = {
  newTitle: 'New cleanup',
  editTitle: 'Edit cleanup',
  namePlaceholder: 'Spring cleanup',
  place: 'Place',
  placePlaceholder: 'Beach or stretch of coast',
  repeatHint: 'The sections are copied, with their access and hazard notes.',
};
