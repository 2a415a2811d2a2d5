import {
  choosePhoto,
  discardForm,
  dismissSheet,
  goBack,
  openActiveEvent,
  press,
  pressRecord,
  setOption,
  waitForText,
} from './steps.mjs';

export const SECTION_FLOWS = [
  {
    scenes: {
      sections: [openActiveEvent],
      'sections-reorder': [press('sections.reorder')],
      'section-not-started': [press('common.done'), pressRecord('Slipway')],
      'section-delete-dialog': [
        press('sections.delete'),
        waitForText('common.cancel'),
      ],
      'section-cleaning': [dismissSheet, goBack, pressRecord('River mouth')],
      'section-delete-blocked-sheet': [
        press('sections.delete'),
        waitForText('sections.deleteBlocked.title'),
      ],
      'compare-photo-missing': [dismissSheet, press('photos.compare')],
      'section-form-edit': [goBack, press('common.edit')],
      'section-form-order-sheet': [press('sections.order')],
      'photo-camera-denied-sheet': [
        dismissSheet,
        setOption('camera', 'denied'),
        press('photos.add'),
        waitForText('photos.permissionTitle'),
      ],
      'photo-no-camera-sheet': [
        dismissSheet,
        setOption('camera', 'unavailable'),
        press('photos.add'),
        waitForText('photos.noCamera'),
      ],
      'photo-capture-sheet': [
        dismissSheet,
        setOption('camera', ''),
        press('photos.add'),
        waitForText('photos.take'),
      ],
      'section-form-storage-full': [
        setOption('storage', 'full'),
        choosePhoto('photos.take'),
        waitForText('photos.notSavedHint'),
      ],
    },
  },
  {
    scenes: {
      section: [openActiveEvent, pressRecord('North cove')],
      photo: [press('photos.name.before', {time: '*'})],
      'photo-delete-dialog': [press('photos.delete')],
      compare: [dismissSheet, goBack, press('photos.compare')],
      'compare-swipe': [press('photos.swipe')],
      'inspection-delete-dialog': [goBack, press('inspections.delete')],
      'inspection-form-repeat': [
        dismissSheet,
        press('sections.startInspection'),
      ],
      'inspection-form-open-spots': [press('inspectionResult.clean')],
      'section-inspected': [discardForm, goBack, pressRecord('Pier')],
      'inspection-form': [
        goBack,
        pressRecord('Rock pools'),
        press('sections.startInspection'),
      ],
      'inspection-form-invalid-spot': [
        press('inspections.addSpot'),
        press('common.save'),
        waitForText('fieldError.required'),
      ],
      'photo-unsaved': [
        press('photos.add'),
        choosePhoto('photos.take'),
        press('photos.name.spot', {time: '*'}),
      ],
      'section-cleaned': [goBack, discardForm],
    },
  },
];
