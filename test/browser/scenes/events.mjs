import {
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  press,
  pressRecord,
  setOption,
  waitForText,
} from './steps.mjs';

export const EVENT_FLOWS = [
  {
    scenes: {
      events: [],
      'events-no-match': [
        enterText('events.search', 'zzz'),
        waitForText('events.noMatchTitle'),
      ],
      'events-menu-sheet': [
        press('events.showAll'),
        press('events.moreActionsFor', {name: 'Spring cleanup*'}),
      ],
      'events-delete-dialog': [
        press('common.delete'),
        waitForText('events.deletion.backUpFirst'),
      ],
      'event-menu-sheet': [
        dismissSheet,
        openActiveEvent,
        press('common.moreActions'),
      ],
      'event-details-sheet': [press('events.details')],
      'event-form-repeat': [
        dismissSheet,
        press('common.moreActions'),
        press('events.repeat'),
      ],
      'event-form-edit': [
        goBack,
        press('common.moreActions'),
        press('common.edit'),
      ],
      summary: [goBack, openTab('Summary')],
      'summary-export-sheet': [press('summary.export.title')],
      'summary-export-failed-dialog': [
        setOption('storage', 'full'),
        press('summary.export.bagsCsv'),
        waitForText('summary.export.failedTitle'),
      ],
      'event-write-failed-dialog': [
        dismissSheet,
        setOption('database', 'failedWrites'),
        press('eventTransition.finish'),
        waitForText('error.actionFailedTitle'),
      ],
      'bags-error': [
        dismissSheet,
        setOption('database', 'failedReads'),
        openTab('Bags'),
        waitForText('error.loadFailedTitle'),
      ],
      'hazards-loading': [
        setOption('database', 'slowReads'),
        openTab('Hazards'),
      ],
    },
  },
  {
    scenes: {
      'sections-planned': [pressRecord('Dune path sweep')],
      'sections-collection-done': [goBack, pressRecord('Estuary litter pick')],
      'event-close-blocked-sheet': [press('eventTransition.close')],
      'bags-resume-dialog': [
        dismissSheet,
        openTab('Bags'),
        press('bags.item.resume.label'),
      ],
      'event-error': [
        dismissSheet,
        goBack,
        setOption('database', 'failedReads'),
        openActiveEvent,
        waitForText('error.loadFailedTitle'),
      ],
      'event-loading': [
        goBack,
        setOption('database', 'slowReads'),
        pressRecord('After the storm'),
      ],
    },
  },
  {
    scenes: {
      'sections-read-only': [pressRecord('After the storm')],
      'section-read-only': [pressRecord('Harbour wall')],
      'bags-read-only': [goBack, openTab('Bags')],
      'bag-read-only': [pressRecord('B-029')],
      'hazards-read-only': [goBack, openTab('Hazards')],
      'hazard-read-only': [press({text: '*× 1'})],
      'handover-read-only': [goBack, openTab('Handover')],
      'issues-read-only': [
        openTab('Issues'),
        press('issues.resolvedCount', {total: 1}),
      ],
      'issue-read-only': [press('common.itemLeft', {item: 'B-029*'})],
      'summary-read-only': [goBack, openTab('Summary')],
      'handover-complete': [
        press('eventTransition.reopen'),
        waitForText('eventStatus.collection_done'),
        openTab('Handover'),
      ],
      'issue-reopen-dialog': [
        openTab('Issues'),
        press('common.itemLeft', {item: 'B-029*'}),
        press('issues.reopen'),
        waitForText('issues.reopenTitle'),
      ],
      'event-close-dialog': [
        press('issues.reopen'),
        waitForText('issues.resolve'),
        goBack,
        press('eventTransition.close'),
        waitForText('events.closeWithIssues.confirm'),
      ],
    },
  },
];
