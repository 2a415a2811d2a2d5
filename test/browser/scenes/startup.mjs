import {
  chooseFile,
  dismissSheet,
  enterText,
  goBack,
  openTab,
  press,
  setOption,
  waitForText,
} from './steps.mjs';

const FIXTURES = 'test/fixtures/version1';

export const STARTUP_FLOWS = [
  {
    query: {sampleData: ''},
    scenes: {
      disclaimer: [waitForText('shell.disclaimerTitle')],
      'events-empty': [press('shell.acceptDisclaimer')],
      'event-form': [press('events.create')],
      'event-form-invalid': [
        press('common.save'),
        waitForText('fieldError.required'),
      ],
      'event-form-date-sheet': [press('common.date')],
      'event-form-discard-dialog': [
        dismissSheet,
        enterText('common.name', 'Bay'),
        press('common.close'),
      ],
      'sections-empty': [
        press('form.keepEditing'),
        press('common.save'),
        waitForText('sections.emptyTitle'),
      ],
      'bags-empty-planned': [openTab('Bags')],
      'bags-start-dialog': [press('bags.item.start.label')],
      'hazards-empty': [dismissSheet, openTab('Hazards')],
      'handover-planned': [openTab('Handover')],
      'issues-empty': [openTab('Issues')],
      'summary-empty': [openTab('Summary')],
      'compare-empty': [press('common.moreActions'), press('photos.compare')],
      'handover-empty': [
        goBack,
        press('eventTransition.start'),
        openTab('Handover'),
        waitForText('handover.emptyTitle'),
      ],
      'bags-empty': [openTab('Bags')],
      'bag-form-no-section': [press('bags.add')],
      'section-form': [press('sections.add')],
      'section-form-invalid': [
        press('common.save'),
        waitForText('fieldError.required'),
      ],
    },
  },
  {
    query: {sampleData: ''},
    scenes: {
      'settings-no-events': [
        press('shell.acceptDisclaimer'),
        press('settings.title'),
        press('settings.saveBackup'),
        waitForText('settings.noEventsTitle'),
      ],
      restore: [dismissSheet, press('settings.restore')],
      'restore-invalid-file': [
        chooseFile('backup.restore.chooseFile', `${FIXTURES}/expected.json`),
        waitForText('backup.failure.unreadableArchive'),
      ],
      'restore-contents': [
        chooseFile(
          'backup.restore.chooseAnotherFile',
          `${FIXTURES}/backup.zip`,
        ),
        waitForText('backup.restore.newEvents'),
      ],
      'restore-done': [
        press('backup.restore.confirm', {count: 4}),
        waitForText('backup.restore.restoredEvents'),
      ],
      'restore-nothing-new': [
        press('backup.restore.showEvents'),
        press('settings.title'),
        press('settings.restore'),
        chooseFile('backup.restore.chooseFile', `${FIXTURES}/backup.zip`),
        waitForText('backup.restore.skippedEvents'),
      ],
    },
  },
  {
    scenes: {
      settings: [press('settings.title')],
      'settings-language-sheet': [press('settings.language')],
      'settings-appearance-sheet': [dismissSheet, press('settings.appearance')],
      'settings-backup-failed-dialog': [
        dismissSheet,
        setOption('storage', 'full'),
        press('settings.saveBackup'),
        waitForText('backup.notSavedTitle'),
      ],
      'settings-backup-loading': [
        dismissSheet,
        setOption('storage', ''),
        setOption('database', 'slowReads'),
        press('settings.saveBackup'),
        waitForText('backup.saving'),
      ],
    },
  },
  {
    query: {sampleData: '', database: 'failedOpen'},
    scenes: {'startup-failure': [waitForText('shell.nothingDeleted')]},
  },
  {
    query: {sampleData: '', forms: 'renderError'},
    expectedProblem: /Simulated render error/,
    scenes: {
      recovery: [
        press('shell.acceptDisclaimer'),
        press('events.create'),
        waitForText('shell.crashTitle'),
      ],
    },
  },
];
