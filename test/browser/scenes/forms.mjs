import {Buffer} from 'node:buffer';

import {
  chooseFile,
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
  waitForText,
} from './steps.mjs';

const UNREADABLE_IMAGE = {
  name: 'IMG_0042.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export const FORM_FLOWS = [
  {
    scenes: {
      'form-photo-unreadable': [
        openActiveEvent,
        pressControl('sections.add'),
        enterText('common.name', 'Dunes'),
        pressControl('photos.add'),
        chooseFile('photos.chooseFromGallery', UNREADABLE_IMAGE),
        waitForText('photos.notSaved'),
      ],
      'form-saved-without-photo': [
        pressControl('bags.saveAndNew'),
        waitForText('common.saved', {name: 'Dunes'}),
      ],
      'form-empty-bag-dialog': [
        goBack,
        openTab('Bags'),
        pressControl('bags.add'),
        enterText('bags.weight', '4'),
        pressControl('bags.saveAndNew'),
        waitForText('common.saved', {name: 'B-*'}),
        pressControl('common.save'),
      ],
      'form-discard-other-tab-dialog': [
        pressControl('bags.emptyBag.finish'),
        openTab('Handover'),
        enterText('handover.recipient', 'Harbour office'),
        openTab('Summary'),
        goBack,
      ],
    },
  },
];
