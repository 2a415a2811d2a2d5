import {
  chooseFile,
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
  setOption,
  waitForText,
} from './steps.mjs';

const FIXTURES = 'test/fixtures/version1';

export const STARTUP_FLOWS = [
  {
    query: {sampleData: ''},
    scenes: {
      disclaimer: [waitForText('shell.disclaimerTitle')],
      'events-empty': [pressControl('shell.acceptDisclaimer')],
      'event-form': [pressControl('events.create')],
      'event-form-invalid': [
        pressControl('common.save'),
        waitForText('fieldError.required'),
      ],
      'event-form-date-sheet': [pressControl('common.date')],
      'event-form-discard-dialog': [
        dismissSheet,
        enterText('common.name', 'Bay'),
        pressControl('common.close'),
      ],
      'sections-empty': [
        pressControl('form.keepEditing'),
        pressControl('common.save'),
        waitForText('sections.emptyTitle'),
      ],
      'bags-empty-planned': [openTab('Bags')],
      'bags-start-dialog': [pressControl('bags.item.start.label')],
      'hazards-empty': [dismissSheet, openTab('Hazards')],
      'handover-planned': [openTab('Handover')],
      'issues-empty': [openTab('Issues')],
      'summary-empty': [openTab('Summary')],
      'compare-empty': [
        pressControl('common.moreActions'),
        pressControl('photos.compare'),
      ],
      'handover-empty': [
        goBack,
        pressControl('eventTransition.start'),
        openTab('Handover'),
        waitForText('handover.emptyTitle'),
      ],
      'bags-empty': [openTab('Bags')],
      'bag-form-no-section': [pressControl('bags.add')],
      'section-form': [pressControl('sections.add')],
      'section-form-invalid': [
        pressControl('common.save'),
        waitForText('fieldError.required'),
      ],
    },
  },
  {
    query: {sampleData: ''},
    scenes: {
      'settings-no-events': [
        pressControl('shell.acceptDisclaimer'),
        pressControl('settings.title'),
        pressControl('settings.saveBackup'),
        waitForText('settings.noEventsTitle'),
      ],
      restore: [dismissSheet, pressControl('settings.restore')],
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
        pressControl('backup.restore.confirm', {count: 4}),
        waitForText('backup.restore.restoredEvents'),
      ],
      'restore-nothing-new': [
        pressControl('backup.restore.showEvents'),
        pressControl('settings.title'),
        pressControl('settings.restore'),
        chooseFile('backup.restore.chooseFile', `${FIXTURES}/backup.zip`),
        waitForText('backup.restore.identicalEvents'),
      ],
    },
  },
  {
    scenes: {
      settings: [pressControl('settings.title')],
      'settings-language-sheet': [pressControl('settings.language')],
      'settings-appearance-sheet': [
        dismissSheet,
        pressControl('settings.appearance'),
      ],
      'settings-backup-failed-dialog': [
        dismissSheet,
        setOption('storage', 'full'),
        pressControl('settings.saveBackup'),
        waitForText('backup.notSavedTitle'),
      ],
      'settings-backup-loading': [
        dismissSheet,
        setOption('storage', ''),
        setOption('database', 'slowReads'),
        pressControl('settings.saveBackup'),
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
        pressControl('shell.acceptDisclaimer'),
        pressControl('events.create'),
        waitForText('shell.crashTitle'),
      ],
    },
  },
  {
    expectedProblem: /Simulated render error/,
    scenes: {
      'recovery-draft': [
        openActiveEvent,
        openTab('Handover'),
        enterText('handover.recipient', 'Harbour office'),
        openTab('Bags'),
        setOption('forms', 'renderError'),
        pressControl('bags.add'),
        waitForText('shell.draftKept'),
      ],
      'recovery-discard-dialog': [pressControl('shell.discardDrafts')],
    },
  },
];
