export const issues = {
  notFullyCleaned: 'Not fully cleaned',
  openIssues: 'Open issues',
  inspectedAtTime: 'inspected {{time}}',
  inspectedOnDate: 'inspected {{date}}',
};
