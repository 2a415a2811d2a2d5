import {
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  press,
  pressRecord,
  waitForText,
} from './steps.mjs';

export const HANDOVER_FLOWS = [
  {
    scenes: {
      handover: [openActiveEvent, openTab('Handover')],
      'handover-invalid': [
        press('handover.confirm'),
        waitForText('error.noItemsSelected'),
      ],
      'handover-time-sheet': [press('common.time')],
      'handover-by-section-sheet': [dismissSheet, press('handover.bySection')],
      'handover-selected': [
        dismissSheet,
        enterText('handover.recipient', 'Council truck'),
        press('handover.selectAllReady'),
        pressRecord('B-043'),
      ],
      'handover-blocked-dialog': [
        press('handover.confirm'),
        waitForText('bags.list.weighNow'),
      ],
      'handover-left-sheet': [
        press('handover.untickBags', {count: 1}),
        press('handover.markLeft'),
      ],
      'handover-confirmed': [
        dismissSheet,
        press('handover.confirm'),
        waitForText('handover.view'),
      ],
      'past-handover': [press('handover.view')],
      'past-handover-undo-dialog': [press('handover.undo')],
      'handover-correction-form': [dismissSheet, press('handover.correct')],
    },
  },
  {
    scenes: {
      'handover-queued': [
        openActiveEvent,
        openTab('Handover'),
        enterText('handover.recipient', 'Council truck'),
        press('handover.selectAllReady'),
        press('handover.confirm'),
        waitForText('handover.view'),
        enterText('handover.recipient', 'Dave'),
        press('handover.view'),
        press('handover.undo'),
        waitForText('common.cancel'),
        press('handover.undo'),
        waitForText('handover.queuedMessage'),
      ],
    },
  },
  {
    scenes: {
      'past-handover-earlier': [
        openActiveEvent,
        openTab('Hazards'),
        press({text: '*× 14'}),
        press('bags.item.viewHandover'),
      ],
      issues: [goBack, goBack, openTab('Issues')],
      'issue-spot': [press('spotType.scattered_small')],
      'issue-hazard': [goBack, press({text: '*× 2'})],
      'issue-left': [goBack, press('common.itemLeft', {item: 'B-041*'})],
      'issue-invalid': [press('issues.resolve')],
      'issues-resolved': [goBack, press('issues.resolvedCount', {total: 3})],
      'issue-resolved': [press('spotType.reclean_area')],
    },
  },
];
