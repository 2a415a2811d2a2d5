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

export const ITEM_FLOWS = [
  {
    scenes: {
      bags: [openActiveEvent, openTab('Bags')],
      'bags-section-filter-sheet': [pressControl('common.section')],
      'bags-type-filter-sheet': [
        dismissSheet,
        pressControl('bags.filter.type'),
      ],
      'bags-status-filter-sheet': [dismissSheet, pressControl('common.status')],
      'bags-filtered': [pressControl('itemStatus.waiting')],
      'bags-no-match': [
        pressControl('bags.filter.openSearch'),
        enterText('bags.filter.search', 'zzz'),
        waitForText('bags.list.noMatchTitle'),
      ],
      'bags-selection': [
        pressControl('bags.list.clearFilters'),
        pressControl('bags.selection.start'),
        pressRecord('B-042'),
      ],
      'bags-move-sheet': [pressControl('bags.selection.move')],
      'bags-delete-dialog': [dismissSheet, pressControl('common.delete')],
      'bag-form-edit': [
        dismissSheet,
        pressControl('common.cancel'),
        pressRecord('B-042'),
      ],
      'bag-delete-dialog': [pressControl('bags.delete')],
      'bag-left': [dismissSheet, goBack, pressRecord('B-041')],
      'bag-take-back-dialog': [pressControl('bags.item.unmarkLeft')],
      'bag-handed-over': [dismissSheet, goBack, pressRecord('B-039')],
      'weighing-form': [goBack, pressControl('bags.list.weighNow')],
      'weighing-remaining': [
        pressControl('bags.weighing.skip'),
        waitForText('bags.weighing.restart'),
      ],
      'weighing-complete': [
        pressControl('bags.weighing.restart'),
        enterText('bags.weight', '4'),
        enterText('bags.pieces', '30'),
        pressControl('bags.weighing.saveAndNext'),
        waitForText('bags.weighing.completeTitle'),
      ],
    },
  },
  {
    scenes: {
      hazards: [openActiveEvent, openTab('Hazards')],
      'hazard-form-edit': [pressControl({text: '*× 2'})],
      'hazard-delete-dialog': [pressControl('hazards.delete')],
      'hazard-handed-over': [
        dismissSheet,
        goBack,
        pressControl({text: '*× 14'}),
      ],
      'hazard-form': [goBack, pressControl('hazards.add')],
      'hazard-form-invalid': [
        pressControl('common.save'),
        waitForText('fieldError.categoryRequired'),
      ],
      'bag-form': [goBack, openTab('Bags'), pressControl('bags.add')],
      'bag-form-section-sheet': [pressControl('common.section')],
      'bag-form-invalid': [
        dismissSheet,
        enterText('bags.weight', '60'),
        pressControl('common.save'),
        waitForText('fieldError.weightRange', {max: 50, unit: 'kg'}),
      ],
      'bag-form-write-failed': [
        enterText('bags.weight', '6'),
        setOption('database', 'failedWrites'),
        pressControl('common.save'),
        waitForText('error.writeFailed'),
      ],
      'bag-form-saved': [
        setOption('database', ''),
        pressControl('bags.saveAndNew'),
        waitForText('common.edit'),
      ],
      'bag-form-long-label': [enterText('bags.label', 'NORTH-COVE-GROUP-014')],
      'bag-form-custom-label': [
        enterText('bags.label', 'N-014'),
        enterText('bags.weight', '4'),
        pressControl('bags.saveAndNew'),
        waitForText('bags.continueLabel', {label: 'N-015'}),
      ],
    },
  },
  {
    scenes: {
      'hazard-left': [
        openActiveEvent,
        openTab('Handover'),
        pressControl({text: '*× 3'}),
        pressControl('handover.markLeft'),
        enterText('handover.leftReason', 'Leaking, needs a sealed drum'),
        pressControl('handover.markLeft'),
        openTab('Hazards'),
        pressControl({text: '*× 3'}),
        waitForText('bags.item.unmarkLeft'),
      ],
      'issue-left-hazard': [
        goBack,
        openTab('Issues'),
        pressControl('common.itemLeft', {item: '*× 3'}),
      ],
    },
  },
  {
    scenes: {
      'bag-batch-form': [
        openActiveEvent,
        openTab('Bags'),
        pressControl('bags.batch.title'),
      ],
      'bag-batch-form-invalid': [
        enterText('bags.batch.bagCount', '14'),
        enterText('bags.batch.totalWeight', '860'),
        pressControl('common.save'),
      ],
      'bag-batch-form-filled': [
        enterText('bags.batch.totalWeight', '86'),
        enterText('bags.batch.totalPieces', '600'),
      ],
      'bags-estimated': [
        pressControl('common.save'),
        waitForText({text: '*≈*6*'}),
      ],
      'bag-form-estimated': [pressControl({text: '*≈*6*'})],
      'weighing-form-second': [
        goBack,
        pressControl('bags.batch.title'),
        enterText('bags.batch.bagCount', '2'),
        enterText('common.notes', 'Stacked by the steps, with blue rope'),
        pressControl('common.save'),
        pressControl('bags.list.weighNow'),
        pressControl('bags.weighing.skip'),
        waitForText('bags.weighing.previous'),
      ],
    },
  },
];
