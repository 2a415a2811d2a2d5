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

export const ITEM_FLOWS = [
  {
    scenes: {
      bags: [openActiveEvent, openTab('Bags')],
      'bags-section-filter-sheet': [press('common.section')],
      'bags-type-filter-sheet': [dismissSheet, press('bags.filter.type')],
      'bags-status-filter-sheet': [dismissSheet, press('common.status')],
      'bags-filtered': [press('itemStatus.waiting')],
      'bags-no-match': [
        press('bags.filter.openSearch'),
        enterText('bags.filter.search', 'zzz'),
        waitForText('bags.list.noMatchTitle'),
      ],
      'bags-selection': [
        press('bags.list.clearFilters'),
        press('bags.selection.start'),
        pressRecord('B-042'),
      ],
      'bags-move-sheet': [press('bags.selection.move')],
      'bag-form-edit': [
        dismissSheet,
        press('common.cancel'),
        pressRecord('B-042'),
      ],
      'bag-delete-dialog': [press('bags.delete')],
      'bag-left': [dismissSheet, goBack, pressRecord('B-041')],
      'bag-take-back-dialog': [press('bags.item.unmarkLeft')],
      'bag-handed-over': [dismissSheet, goBack, pressRecord('B-039')],
      'weighing-form': [goBack, press('bags.list.weighNow')],
      'weighing-remaining': [
        press('bags.weighing.skip'),
        waitForText('bags.weighing.restart'),
      ],
      'weighing-complete': [
        press('bags.weighing.restart'),
        enterText('bags.weight', '4'),
        enterText('bags.pieces', '30'),
        press('bags.weighing.saveAndNext'),
        waitForText('bags.weighing.completeTitle'),
      ],
    },
  },
  {
    scenes: {
      hazards: [openActiveEvent, openTab('Hazards')],
      'hazard-form-edit': [press({text: '*× 2'})],
      'hazard-delete-dialog': [press('hazards.delete')],
      'hazard-handed-over': [dismissSheet, goBack, press({text: '*× 14'})],
      'hazard-form': [goBack, press('hazards.add')],
      'hazard-form-invalid': [
        press('common.save'),
        waitForText('fieldError.categoryRequired'),
      ],
      'bag-form': [goBack, openTab('Bags'), press('bags.add')],
      'bag-form-section-sheet': [press('common.section')],
      'bag-form-invalid': [
        dismissSheet,
        enterText('bags.weight', '60'),
        press('common.save'),
        waitForText('fieldError.weightRange'),
      ],
      'bag-form-write-failed': [
        enterText('bags.weight', '6'),
        setOption('database', 'failedWrites'),
        press('common.save'),
        waitForText('error.writeFailed'),
      ],
      'bag-form-saved': [
        setOption('database', ''),
        press('bags.saveAndNew'),
        waitForText('common.undo'),
      ],
    },
  },
];
