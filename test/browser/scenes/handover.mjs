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

const scrollToControl = (key, values) => async app =>
  (await app.findControl(key, values)).evaluate(element =>
    element.scrollIntoView(),
  );

/** Undoes the most recent handover, whose row shows `bagCount`. */
const undoHandover = bagCount => [
  pressControl({text: `${bagCount} *kg`}),
  pressControl('handover.undo'),
  waitForText('handover.keep'),
  pressControl('handover.undo'),
  waitForText('handover.undoneHandovers'),
];

export const HANDOVER_FLOWS = [
  {
    scenes: {
      handover: [openActiveEvent, openTab('Handover')],
      'handover-invalid': [
        pressControl('handover.confirm'),
        waitForText('error.noItemsSelected'),
      ],
      'handover-time-sheet': [pressControl('handover.details')],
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
      'handover-recipients-sheet': [pressControl('handover.recentRecipients')],
      'handover-blocked-dialog': [
        dismissSheet,
        pressControl('handover.confirm'),
        waitForText('bags.list.weighNow'),
      ],
      'handover-left-sheet': [
        pressControl('handover.deselectBags', {count: 1}),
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
      'handover-undone': [
        openActiveEvent,
        openTab('Handover'),
        ...undoHandover(12),
        ...undoHandover(27),
      ],
      'handover-undone-rows': [scrollToControl({text: 'B-042*'})],
      'undone-handover': [pressControl({text: '* · 12 *kg'})],
      'undone-handover-items': [pressRecord('B-042')],
      'undone-handover-delete-dialog': [pressControl('common.delete')],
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
  {
    scenes: {
      'issues-earlier': [
        openActiveEvent,
        openTab('Issues'),
        scrollToControl('common.itemLeft', {item: 'B-020*'}),
      ],
      'issue-earlier': [pressControl('common.itemLeft', {item: 'B-020*'})],
      'issue-earlier-dialog': [
        enterText('issues.note', 'Dug out at low tide'),
        pressControl('issues.resolve'),
        waitForText('issues.earlier.resolveConfirm'),
      ],
    },
  },
];
