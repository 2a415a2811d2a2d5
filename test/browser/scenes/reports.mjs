import {
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
  setOption,
  waitForText,
} from './steps.mjs';

export const REPORT_FLOWS = [
  {
    scenes: {
      reporter: [
        openActiveEvent,
        openTab('Summary'),
        pressControl('summary.export.title'),
        pressControl('reporter.offerAction'),
      ],
      'settings-reporter': [
        enterText('reporter.name', 'Friends of Gull Bay'),
        enterText('report.contact', 'hello@example.org'),
        pressControl('common.save'),
        waitForText('reporter.saved'),
        goBack,
        pressControl('settings.title'),
        waitForText('reporter.title'),
      ],
      'export-missing-photos-dialog': [
        goBack,
        openActiveEvent,
        openTab('Summary'),
        setOption('storage', 'missingPhoto'),
        pressControl('summary.export.title'),
        pressControl('summary.export.photos'),
        waitForText('summary.export.incompleteTitle'),
      ],
      'export-loading': [
        dismissSheet,
        pressControl('summary.export.title'),
        setOption('database', 'slowReads'),
        pressControl('summary.export.pdf'),
        waitForText('summary.export.progressTitle'),
      ],
    },
  },
];
