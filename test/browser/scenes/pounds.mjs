import {
  dismissSheet,
  enterText,
  goBack,
  openTab,
  pressControl,
  waitForText,
} from './steps.mjs';

export const POUND_FLOWS = [
  {
    scenes: {
      'bag-form-pounds': [
        pressControl('events.create'),
        enterText('common.name', 'Lakeshore sweep'),
        enterText('events.place', 'Lakeshore'),
        pressControl({text: 'lb'}),
        pressControl('common.save'),
        pressControl('eventTransition.start'),
        pressControl('sections.add'),
        enterText('common.name', 'Boat ramp'),
        pressControl('common.save'),
        openTab('Bags'),
        pressControl('bags.add'),
        enterText('bags.weight', '104'),
        enterText('bags.pieces', '250'),
      ],
      'summary-pounds': [pressControl('common.save'), openTab('Summary')],
      'export-no-photos-dialog': [
        pressControl('summary.export.title'),
        pressControl('summary.export.photos'),
        waitForText('summary.export.noPhotosTitle'),
      ],
      'bags-split': [
        dismissSheet,
        openTab('Bags'),
        pressControl('bags.add'),
        enterText('bags.weight', '300'),
        pressControl('bags.split.action', {count: 3}),
        waitForText('bags.split.saved', {label: 'B-002', count: 3}),
      ],
      'events-mixed-units': [goBack],
      'statistics-mixed-units': [
        pressControl('statistics.title'),
        pressControl('statistics.allTime'),
      ],
      'place-one-visit': [
        goBack,
        pressControl('events.moreActionsFor', {name: 'Lakeshore sweep*'}),
        pressControl('events.placeHistory'),
      ],
      'place-export-sheet': [pressControl('summary.export.title')],
    },
  },
];
