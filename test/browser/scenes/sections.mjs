import {setPreviewOption} from '../support/pageState.mjs';
import {
  choosePhoto,
  discardForm,
  dismissSheet,
  enterText,
  goBack,
  openActiveEvent,
  pressControl,
  pressRecord,
  setOption,
  waitForText,
} from './steps.mjs';

const choosePhotos = count => async app => {
  const buffer = await app.page.screenshot({type: 'jpeg'});
  await app.chooseFile(
    'photos.chooseFromGallery',
    Array(count).fill({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}),
  );
};

/** Uses the top of the current screen as a landscape photo. */
const addLandscapePhoto = kind => async app => {
  const {width} = app.page.viewportSize();
  const buffer = await app.page.screenshot({
    type: 'jpeg',
    clip: {x: 0, y: 0, width, height: width * 0.75},
  });
  await app.pressControl(`photos.capture.${kind}`);
  await app.chooseFile('photos.chooseFromGallery', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
};

const saveInspectionSteps = [
  pressControl('inspectionResult.needs_recleaning'),
  pressControl('common.save'),
];

export const SECTION_FLOWS = [
  {
    scenes: {
      sections: [openActiveEvent],
      'sections-reorder': [pressControl('sections.reorder')],
      'section-not-started': [
        pressControl('common.done'),
        pressRecord('Slipway'),
      ],
      'section-delete-dialog': [
        pressControl('sections.delete'),
        waitForText('common.cancel'),
      ],
      'section-cleaning': [dismissSheet, goBack, pressRecord('River mouth')],
      'section-delete-blocked-sheet': [
        pressControl('sections.delete'),
        waitForText('sections.deleteBlocked.title'),
      ],
      'section-visits-sheet': [
        dismissSheet,
        pressControl('sections.showAllVisits_other', {count: 8}),
      ],
      'compare-photo-missing': [dismissSheet, pressControl('photos.compare')],
      'section-form-edit': [goBack, pressControl('common.edit')],
      'section-form-order-sheet': [pressControl('sections.order')],
      'photo-camera-denied-sheet': [
        dismissSheet,
        setOption('camera', 'denied'),
        pressControl('photos.add'),
        waitForText('photos.permissionTitle'),
      ],
      'photo-no-camera-sheet': [
        dismissSheet,
        setOption('camera', 'unavailable'),
        pressControl('photos.add'),
        waitForText('photos.noCamera'),
      ],
      'photo-capture-sheet': [
        dismissSheet,
        setOption('camera', ''),
        pressControl('photos.add'),
        waitForText('photos.take'),
      ],
      'section-form-storage-full': [
        setOption('storage', 'full'),
        choosePhoto('photos.take'),
        waitForText('photos.failure.storage'),
      ],
    },
  },
  {
    scenes: {
      section: [openActiveEvent, pressRecord('North cove')],
      photo: [pressControl('photos.name.before', {time: '*'})],
      'photo-time-sheet': [pressControl('photos.time.edit')],
      'photo-delete-dialog': [dismissSheet, pressControl('photos.delete')],
      compare: [dismissSheet, goBack, pressControl('photos.compare')],
      'compare-swipe': [pressControl('photos.swipe')],
      'compare-visit-sheet': [pressControl('photos.compareWith')],
      'compare-visits': [pressControl('photos.visitOn', {date: '*'})],
      'compare-visits-side-by-side': [pressControl('photos.sideBySide')],
      'inspection-delete-dialog': [goBack, pressControl('inspections.delete')],
      'inspection-form-repeat': [
        dismissSheet,
        pressControl('sections.startInspection'),
      ],
      'inspection-form-open-spots': [pressControl('inspectionResult.clean')],
      'section-inspected': [discardForm, goBack, pressRecord('Pier')],
      'inspection-form': [
        goBack,
        pressRecord('Rock pools'),
        pressControl('sections.startInspection'),
      ],
      'inspection-form-invalid-spot': [
        pressControl('inspections.addSpot'),
        pressControl('common.save'),
        waitForText('fieldError.required'),
      ],
      'photo-unsaved': [
        pressControl('photos.add'),
        choosePhoto('photos.take'),
        pressControl('photos.name.spot', {time: '*'}),
      ],
      'photo-unsaved-delete-dialog': [pressControl('photos.delete')],
      'inspection-form-event-date': [
        dismissSheet,
        goBack,
        pressControl('form.useEventDate', {date: '*'}),
        waitForText('form.recordedFor', {date: '*'}),
      ],
      'section-cleaned': [discardForm],
    },
  },
  {
    scenes: {
      'section-form-duplicate-name': [
        openActiveEvent,
        pressControl('sections.add'),
        enterText('common.name', 'Groyne'),
        pressControl('bags.saveAndNew'),
        enterText('common.name', 'groyne'),
        waitForText('sections.duplicateName'),
      ],
      'section-new': [discardForm, pressRecord('Groyne')],
      'section-photos-loading': [
        setOption('storage', 'paused'),
        pressControl('photos.add'),
        choosePhotos(12),
        waitForText('photos.savingProgress', {position: 1, total: 12}),
      ],
      'section-many-photos': [
        app => setPreviewOption(app.page, 'storage', ''),
        waitForText('photos.showAll_other', {count: 12}),
      ],
      'photos-sheet': [pressControl('photos.showAll_other', {count: 12})],
      inspections: [
        dismissSheet,
        pressControl('sections.cleanAndInspect'),
        ...saveInspectionSteps,
        pressControl('sections.startInspection'),
        ...saveInspectionSteps,
        pressControl('sections.startInspection'),
        ...saveInspectionSteps,
        pressControl('inspections.showAll_other', {count: 3}),
      ],
    },
  },
  {
    scenes: {
      'compare-no-photos': [
        openActiveEvent,
        pressRecord('Slipway'),
        pressControl('photos.compare'),
      ],
      'compare-landscape': [
        addLandscapePhoto('before'),
        addLandscapePhoto('after'),
        waitForText('photos.sideBySide'),
      ],
      'compare-landscape-swipe': [pressControl('photos.swipe')],
    },
  },
  {
    query: {storage: 'unreadablePhotos'},
    scenes: {
      'section-files-missing': [openActiveEvent, pressRecord('North cove')],
      'photo-file-missing': [pressControl('photos.name.before', {time: '*'})],
      'compare-files-missing': [goBack, pressControl('photos.compare')],
    },
  },
];
