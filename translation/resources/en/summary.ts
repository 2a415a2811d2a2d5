export const summary = {
  emptyTitle: 'Nothing to sum up yet',
  emptyMessage:
    'Totals, charts and open issues appear here as you log bags and dangerous items.',
  showAllSections: 'Show all {{total, number}} sections',
  showAllIssues: 'Show all in Issues',
  noOpenIssues: 'No open issues',
  export: {
    title: 'Export',
    text: 'Share text report',
    textDetail: 'For a message or an email',
    pdf: 'PDF report',
    pdfDetail: 'With a chart and photos',
    bagsCsv: 'Spreadsheet (CSV)',
    bagsCsvDetail: 'One row per bag',
    hazardsCsv: 'Dangerous items (CSV)',
    hazardsCsvDetail: 'A separate spreadsheet',
    receipt: 'Share receipt',
    progressTitle: 'Preparing the export',
    failedTitle: 'Export failed',
    failedMessage:
      'Your records are unchanged. If the phone is short of storage, free some up and try again.',
  },
};
