import {
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
  pressRecord,
  waitForText,
} from './steps.mjs';

export const HANDOVER_FLOWS = [
  {
    scenes: {
      handover: [openActiveEvent, openTab('Handover')],
      'handover-invalid': [
        pressControl('handover.confirm'),
        waitForText('error.noItemsSelected'),
      ],
      'handover-time-sheet': [pressControl('common.time')],
      'handover-by-section-sheet': [
        dismissSheet,
        pressControl('handover.bySection'),
      ],
      'handover-selected': [
        dismissSheet,
        enterText('handover.recipient', 'Council truck'),
        pressControl('handover.selectAllReady'),
        pressRecord('B-043'),
      ],
      'handover-blocked-dialog': [
        pressControl('handover.confirm'),
        waitForText('bags.list.weighNow'),
      ],
      'handover-left-sheet': [
        pressControl('handover.untickBags', {count: 1}),
        pressControl('handover.markLeft'),
      ],
      'handover-confirmed': [
        dismissSheet,
        pressControl('handover.confirm'),
        waitForText('handover.view'),
      ],
      'past-handover': [pressControl('handover.view')],
      'past-handover-undo-dialog': [pressControl('handover.undo')],
      'handover-correction-form': [
        dismissSheet,
        pressControl('handover.correct'),
      ],
    },
  },
  {
    scenes: {
      'handover-queued': [
        openActiveEvent,
        openTab('Handover'),
        enterText('handover.recipient', 'Council truck'),
        pressControl('handover.selectAllReady'),
        pressControl('handover.confirm'),
        waitForText('handover.view'),
        enterText('handover.recipient', 'Dave'),
        pressControl('handover.view'),
        pressControl('handover.undo'),
        waitForText('common.cancel'),
        pressControl('handover.undo'),
        waitForText('handover.queuedMessage'),
      ],
    },
  },
  {
    scenes: {
      'past-handover-earlier': [
        openActiveEvent,
        openTab('Hazards'),
        pressControl({text: '*× 14'}),
        pressControl('bags.item.viewHandover'),
      ],
      issues: [goBack, goBack, openTab('Issues')],
      'issue-spot': [pressControl('spotType.scattered_small')],
      'issue-hazard': [goBack, pressControl({text: '*× 2'})],
      'issue-left': [goBack, pressControl('common.itemLeft', {item: 'B-041*'})],
      'issue-invalid': [pressControl('issues.resolve')],
      'issues-resolved': [
        goBack,
        pressControl('issues.resolvedCount', {total: 3}),
      ],
      'issue-resolved': [pressControl('spotType.reclean_area')],
    },
  },
];
