import {
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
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
    },
  },
];
