export const shell = {
  disclaimerTitle: 'Before you start',
  acceptDisclaimer: 'I understand',
};
