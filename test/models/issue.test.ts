import {isStillOnBeach} from '../../models/issue';

test.each([
  ['spot', null, true],
  ['left_bag', null, true],
  ['left_hazard', null, true],
  ['unsecured_hazard', null, false],
  ['spot', '2026-04-18T09:00:00.000+02:00', false],
])(
  '%s resolved at %s is still on the beach: %s',
  (kind, resolvedAt, expected) => {
    expect(isStillOnBeach({kind, resolvedAt})).toBe(expected);
  },
);
