import {insertNoBreakSpaces} from '../../translation/lineBreaks';

// `~` stands for a no-break space.
it.each([
  ['a count and its noun', '1,379~pieces (1~bag without a piece count)'],
  ['a count with a narrow space as group separator', '1\u202f379~pièces'],
  ['an ordinal day and its month', 'Besuch am 17.~Jan. 2026'],
  ['a multiplication sign and its count', 'Sharps ×~2 left uncollected'],
  ['a separator and the part before it', 'Plastic~· North cove'],
])('joins %s', (_, expected) => {
  expect(insertNoBreakSpaces(expected.replace(/~/g, ' '))).toBe(
    expected.replace(/~/g, '\u00a0'),
  );
});

it.each(['B-044 saved', '09:12 in Oban', '2026 nehmen'])(
  'allows a line break after the number in "%s"',
  text => {
    expect(insertNoBreakSpaces(text)).toBe(text);
  },
);

it('allows a line break before a long noun', () => {
  expect(insertNoBreakSpaces('14 Gefahrenfunde')).toBe('14 Gefahrenfunde');
});
