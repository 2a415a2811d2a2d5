import {
  dismissSheet,
  enterText,
  goBack,
  pressControl,
  pressRecord,
  setOption,
  waitForText,
} from './steps.mjs';

const openStatistics = pressControl('statistics.title');

const startCleanupAt = place => [
  pressControl('events.create'),
  enterText('common.name', 'Beach clean'),
  enterText('events.place', place),
  pressControl('common.save'),
  pressControl('eventTransition.start'),
  waitForText('eventStatus.active'),
  goBack,
];

export const STATISTICS_FLOWS = [
  {
    scenes: {
      'statistics-places-sheet': [
        ...['Seal Cove', 'West spit', 'Old quay', 'Kelp point'].flatMap(
          startCleanupAt,
        ),
        openStatistics,
        pressControl('statistics.allTime'),
        pressControl('statistics.showAllPlaces'),
      ],
    },
  },
  {
    scenes: {
      'statistics-current-year': [openStatistics],
      statistics: [pressControl({text: '2025'})],
      'statistics-figures-sheet': [pressControl('statistics.showFigures')],
      'statistics-export-sheet': [
        dismissSheet,
        pressControl('summary.export.title'),
      ],
      'statistics-all-time': [dismissSheet, pressControl('statistics.allTime')],
      'statistics-range': [pressControl('statistics.otherDates')],
      place: [pressRecord('Gull Bay, north')],
      'place-all-issues': [
        pressControl('statistics.place.showAllIssues', {total: 6}),
      ],
      'place-section-sheet': [pressRecord('Pier')],
      'place-no-visits': [
        dismissSheet,
        goBack,
        goBack,
        pressControl('events.moreActionsFor', {name: 'Dune path sweep*'}),
        pressControl('events.placeHistory'),
      ],
      'event-form-place-suggestions': [goBack, pressControl('events.create')],
      'statistics-error': [
        goBack,
        setOption('database', 'failedReads'),
        openStatistics,
        waitForText('error.loadFailedTitle'),
      ],
      'statistics-loading': [
        goBack,
        setOption('database', 'slowReads'),
        openStatistics,
      ],
    },
  },
  {
    query: {sampleData: ''},
    scenes: {
      'statistics-empty': [
        pressControl('shell.acceptDisclaimer'),
        openStatistics,
        waitForText('statistics.emptyTitle'),
      ],
      'statistics-one-cleanup': [
        goBack,
        pressControl('events.create'),
        enterText('common.name', 'First cleanup'),
        pressControl('common.save'),
        pressControl('eventTransition.start'),
        waitForText('eventStatus.active'),
        goBack,
        openStatistics,
      ],
      'place-no-place': [pressControl('statistics.noPlace')],
      'statistics-empty-period': [
        goBack,
        pressControl('statistics.otherDates'),
        pressControl('statistics.from'),
        enterText('statistics.from', '2099-01-01'),
        pressControl('common.done'),
        waitForText('statistics.emptyPeriodTitle'),
      ],
    },
  },
];
