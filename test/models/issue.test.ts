import {isStillOnBeach} from '../../models/issue';

test.each([
  ['spot', null, true],
  ['left_bag', null, true],
  ['left_hazard', null, true],
  ['unsecured_hazard', null, true],
  ['spot', '2026-04-18T09:00:00.000+02:00', false],
])(
  '%s resolved at %s is still on the beach: %s',
  (kind, resolvedAt, expected) => {
    expect(isStillOnBeach({kind, resolvedAt, recipientName: null})).toBe(
      expected,
    );
  },
);

test('an unsecured item that is handed over is not on the beach', () => {
  const issue = {
    kind: 'unsecured_hazard',
    resolvedAt: null,
    recipientName: 'Municipal crew',
  };
  expect(isStillOnBeach(issue)).toBe(false);
});
