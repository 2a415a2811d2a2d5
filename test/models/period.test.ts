import {createTimeline, getPreviousPeriod} from '../../models/period';

describe('getPreviousPeriod', () => {
  test('returns the year before a year', () => {
    expect(getPreviousPeriod({type: 'year', year: 2026})).toEqual({
      type: 'year',
      year: 2025,
    });
  });

  test.each(['0026-01-01', '0026-03-14'])(
    'starts in year 0 at the earliest, before a range from %s',
    from => {
      expect(
        getPreviousPeriod({type: 'range', from, to: '2026-12-31'}),
      ).toMatchObject({from: '0000-01-01'});
    },
  );

  test.each([
    [
      'a financial year',
      '2024-04-01',
      '2025-03-31',
      '2023-04-01',
      '2024-03-31',
    ],
    ['a month', '2024-03-01', '2024-03-31', '2024-02-01', '2024-02-29'],
    ['ten days', '2026-01-05', '2026-01-14', '2025-12-26', '2026-01-04'],
    ['one day', '2026-03-01', '2026-03-01', '2026-02-28', '2026-02-28'],
  ])('returns as long a range before %s', (_, from, to, ...expectedDates) => {
    expect(getPreviousPeriod({type: 'range', from, to})).toEqual({
      type: 'range',
      from: expectedDates[0],
      to: expectedDates[1],
    });
  });
});

describe('createTimeline', () => {
  test('has all twelve months for events within one year', () => {
    const {bucketKeys} = createTimeline(
      {type: 'all'},
      {from: '2026-04-18', to: '2026-05-02'},
    );
    expect(bucketKeys).toHaveLength(12);
  });

  test('has the months of a range across the end of a year', () => {
    const range = {from: '2025-11-20', to: '2026-01-03'};
    expect(createTimeline({type: 'range', ...range}, range)).toEqual({
      bucketSize: 'month',
      bucketKeys: ['2025-11', '2025-12', '2026-01'],
    });
  });

  test('has the months within a long range of the only year with events', () => {
    expect(
      createTimeline(
        {type: 'range', from: '2025-10-01', to: '2027-12-31'},
        {from: '2025-10-04', to: '2025-11-08'},
      ).bucketKeys,
    ).toEqual(['2025-10', '2025-11', '2025-12']);
  });

  test('has the years from the first event to the last for a long range', () => {
    expect(
      createTimeline(
        {type: 'range', from: '2000-01-01', to: '2030-01-01'},
        {from: '2024-06-01', to: '2026-01-03'},
      ),
    ).toEqual({bucketSize: 'year', bucketKeys: ['2024', '2025', '2026']});
  });
});
