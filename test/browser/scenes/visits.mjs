import {
  enterText,
  goBack,
  openActiveEvent,
  openTab,
  pressControl,
  pressRecord,
  waitForText,
} from './steps.mjs';

/** One more than the Summary's chart shows. */
const SECTION_NAMES = Array.from(
  {length: 16},
  (_, index) => `Zone ${index + 1}`,
);

const startFirstCleanup = [
  pressControl('shell.acceptDisclaimer'),
  pressControl('events.create'),
  enterText('common.name', 'First cleanup'),
  pressControl('common.save'),
  pressControl('eventTransition.start'),
  pressControl('sections.add'),
];

const addUnweighedBag = sectionName => [
  openTab('Bags'),
  pressControl('bags.add'),
  pressControl('common.section'),
  pressControl({text: sectionName}),
  pressControl('common.save'),
  waitForText('bags.list.weighNow'),
];

export const VISIT_FLOWS = [
  {
    scenes: {
      'event-form-other-place': [
        openActiveEvent,
        pressControl('common.moreActions'),
        pressControl('events.repeat'),
        enterText('events.place', 'Seal Cove'),
        waitForText('events.otherPlace.title'),
      ],
    },
  },
  {
    scenes: {
      'sections-earlier-issues': [
        openActiveEvent,
        pressControl('common.moreActions'),
        pressControl('events.repeat'),
        pressControl('common.save'),
        waitForText('issues.earlier.count', {count: 6}),
      ],
      'issues-only-earlier': [
        pressControl('handover.view'),
        waitForText('issues.earlier.noneOwn'),
      ],
      'section-earlier-visits': [
        openTab('Sections'),
        pressRecord('North cove'),
      ],
    },
  },
  {
    query: {sampleData: ''},
    scenes: {
      'bags-unweighed': [
        ...startFirstCleanup,
        enterText('common.name', 'Cove'),
        pressControl('common.save'),
        ...addUnweighedBag('Cove'),
      ],
      'summary-unweighed': [openTab('Summary')],
      'events-unweighed': [goBack],
      'handover-all-handed-over': [
        pressRecord('First cleanup'),
        openTab('Bags'),
        pressRecord('B-001'),
        enterText('bags.weight', '4'),
        enterText('bags.pieces', '30'),
        pressControl('common.save'),
        openTab('Handover'),
        enterText('handover.recipient', 'Council truck'),
        pressControl('handover.selectAllReady'),
        pressControl('handover.confirm'),
        waitForText('handover.allHandedOverTitle'),
      ],
      'event-closed-all-clear': [
        openTab('Sections'),
        pressRecord('Cove'),
        pressControl('sections.cleanAndInspect'),
        pressControl('common.save'),
        waitForText('sectionStatus.inspected_clean'),
        goBack,
        pressControl('eventTransition.finish'),
        pressControl('eventTransition.close'),
        waitForText('closing.heading'),
      ],
    },
  },
  {
    query: {sampleData: ''},
    scenes: {
      'summary-sections-sheet': [
        ...startFirstCleanup,
        ...SECTION_NAMES.flatMap(name => [
          enterText('common.name', name),
          pressControl('bags.saveAndNew'),
          // The Order field names the saved section.
          waitForText({text: `* · * ${name}`}),
        ]),
        pressControl('common.close'),
        ...addUnweighedBag('Zone 1'),
        openTab('Summary'),
        pressControl('summary.showAllSections', {total: SECTION_NAMES.length}),
      ],
    },
  },
];
