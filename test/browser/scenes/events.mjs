import {
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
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
        pressControl('events.showAll'),
        pressControl('events.moreActionsFor', {name: 'Spring cleanup*'}),
      ],
      'events-delete-dialog': [
        pressControl('common.delete'),
        waitForText('events.deletion.backUpFirst'),
      ],
      'event-menu-sheet': [
        dismissSheet,
        openActiveEvent,
        pressControl('common.moreActions'),
      ],
      'event-details-sheet': [pressControl('events.details')],
      'event-form-repeat': [
        dismissSheet,
        pressControl('common.moreActions'),
        pressControl('events.repeat'),
      ],
      'event-form-edit': [
        goBack,
        pressControl('common.moreActions'),
        pressControl('common.edit'),
      ],
      summary: [goBack, openTab('Summary')],
      'summary-export-sheet': [pressControl('summary.export.title')],
      'summary-export-failed-dialog': [
        setOption('storage', 'full'),
        pressControl('summary.export.bagsCsv'),
        waitForText('summary.export.failedTitle'),
      ],
      'event-write-failed-dialog': [
        dismissSheet,
        setOption('database', 'failedWrites'),
        pressControl('eventTransition.finish'),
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
      'event-close-blocked-sheet': [pressControl('eventTransition.close')],
      'bags-resume-dialog': [
        dismissSheet,
        openTab('Bags'),
        pressControl('bags.item.resume.label'),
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
      'hazard-read-only': [pressControl({text: '*× 1'})],
      'handover-read-only': [goBack, openTab('Handover')],
      'issues-read-only': [
        openTab('Issues'),
        pressControl('issues.resolvedCount', {total: 1}),
      ],
      'issue-read-only': [pressControl('common.itemLeft', {item: 'B-029*'})],
      'summary-read-only': [goBack, openTab('Summary')],
      'handover-complete': [
        pressControl('eventTransition.reopen'),
        waitForText('eventStatus.collection_done'),
        openTab('Handover'),
      ],
      'issue-reopen-dialog': [
        openTab('Issues'),
        pressControl('common.itemLeft', {item: 'B-029*'}),
        pressControl('issues.reopen'),
        waitForText('issues.reopenTitle'),
      ],
      'event-close-dialog': [
        pressControl('issues.reopen'),
        waitForText('issues.resolve'),
        goBack,
        openTab('Summary'),
        pressControl('eventTransition.close'),
        waitForText('events.closeWithIssues.confirm'),
      ],
      'event-closed': [
        pressControl('events.closeWithIssues.confirm'),
        waitForText('closing.heading'),
      ],
    },
  },
];
