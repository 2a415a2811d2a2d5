import {createFixtureServices} from '../fixtures/fixtureSupport';
import {createTestRepository} from '../support/testRepository';

const SPRING = "(SELECT id FROM events WHERE name = 'Spring cleanup')";

/** Migrates the fixture, after `editValues` has changed one event's draft. */
async function migrateDraft(eventName: string, editValues = _values => {}) {
  const services = createFixtureServices('version1Queues');
  const {executeSql} = services.database;
  const [{key, eventId, valuesJson}] = await executeSql(
    `SELECT key, eventId, valuesJson FROM drafts
     JOIN events ON events.id = eventId WHERE name = ?`,
    [eventName],
  );
  const oldValues = JSON.parse(valuesJson);
  await editValues(oldValues, services);
  await executeSql('UPDATE drafts SET valuesJson = ? WHERE key = ?', [
    JSON.stringify(oldValues),
    key,
  ]);
  const {repository} = await createTestRepository(services);
  const draft = await repository.getDraft(key);
  return {
    oldValues,
    values: draft && JSON.parse(draft.valuesJson),
    undoneHandovers: await executeSql(
      `SELECT sequenceNumber, recipientName, recipientRole, handedAt, notes,
         (SELECT group_concat(label) FROM bags
          WHERE undoneHandoverId = undoneHandovers.id) AS labels,
         (SELECT COUNT(*) FROM hazards
          WHERE undoneHandoverId = undoneHandovers.id) AS hazardCount
       FROM undoneHandovers WHERE eventId = ? ORDER BY rowid`,
      [eventId],
    ),
  };
}

describe('a handover draft', () => {
  test('yields its undone handovers in their original order', async () => {
    const {undoneHandovers} = await migrateDraft('Spring cleanup');

    expect(undoneHandovers).toEqual([
      {
        sequenceNumber: 2,
        recipientName: 'Municipal crew',
        recipientRole: null,
        handedAt: '2026-04-18T12:20:31.500+02:00',
        notes: null,
        labels: 'B-002,B-003',
        hazardCount: 0,
      },
      {
        sequenceNumber: 3,
        recipientName: 'Harbour office',
        recipientRole: 'Port authority',
        handedAt: '2026-04-18T15:20:00.000+02:00',
        notes: 'Second truck',
        labels: 'B-004',
        hazardCount: 1,
      },
    ]);
  });

  test('returns queued entries that were only typed to the form', async () => {
    const {values, oldValues} = await migrateDraft('Spring cleanup');

    expect(values).toMatchObject(oldValues.queuedHandovers[1]);
    expect(values).not.toHaveProperty('queuedHandovers');
  });

  test('keeps a queued selection that has no recipient', async () => {
    const {values, oldValues} = await migrateDraft('Summer cleanup');

    expect(values.bagIds).toEqual(oldValues.queuedHandovers[0].bagIds);
  });

  test('is replaced by a record when it holds one undone handover', async () => {
    expect(await migrateDraft('Autumn cleanup')).toMatchObject({
      values: null,
      undoneHandovers: [{recipientName: 'Farmer', labels: 'B-001'}],
    });
  });

  test.each([null, '2026-04-18T16:30:00.000+02:00'])(
    'stays a draft without a queue and with the time %s',
    async handedAt => {
      expect(
        await migrateDraft('Autumn cleanup', values => {
          values.handedAt = handedAt;
        }),
      ).toMatchObject({
        values: {recipientName: 'Farmer', handedAt},
        undoneHandovers: [],
      });
    },
  );

  test('keeps invalid entries in the form and further ones in its notes', async () => {
    const recipientName = 'x'.repeat(81);

    const {values} = await migrateDraft('Spring cleanup', oldValues => {
      oldValues.recipientName = recipientName;
    });

    expect(values).toMatchObject({
      recipientName,
      notes: 'Also entered, not saved: Dave · B-005',
    });
  });

  test('assigns an item to the first handover that lists it', async () => {
    const {undoneHandovers} = await migrateDraft('Spring cleanup', values => {
      values.queuedHandovers[0].bagIds.push(values.bagIds[0]);
    });

    expect(undoneHandovers.map(({labels}) => labels)).toEqual([
      'B-002,B-003',
      'B-004',
    ]);
  });

  test('drops items that were deleted or left since the undo', async () => {
    const {undoneHandovers} = await migrateDraft(
      'Spring cleanup',
      async (_values, {database}) => {
        await database.executeSql("DELETE FROM bags WHERE label = 'B-003'");
        await database.executeSql(
          `UPDATE bags SET status = 'left_uncollected', leftReason = 'Torn'
           WHERE label = 'B-002' AND eventId = ${SPRING}`,
        );
      },
    );

    expect(undoneHandovers[0]).toMatchObject({labels: null});
  });
});

describe('a bag draft', () => {
  test('keeps its own values', async () => {
    const {values} = await migrateDraft('Winter cleanup');

    expect(values).toMatchObject({weight: '3,5', pieceCount: '40'});
    expect(values).not.toHaveProperty('queuedBag');
  });

  test('lists the typed values of the queued bag in its notes', async () => {
    const {values} = await migrateDraft('Winter cleanup');

    expect(values.notes).toBe(
      'Tyre\nAlso entered, not saved: B-002 · North cove · Metal · Weight 7.25 · Pieces 12 · Torn · Rusty drum',
    );
  });

  test('lists a bag that is queued behind the queued bag', async () => {
    const {values} = await migrateDraft('Winter cleanup', ({queuedBag}) => {
      queuedBag.queuedBag = {...queuedBag, label: 'B-003'};
    });

    expect(values.notes).toMatch(/B-002.*\n.*B-003/);
  });

  test('gets its notes in the language of the app', async () => {
    const {values} = await migrateDraft(
      'Winter cleanup',
      (_values, {database}) =>
        database.executeSql("INSERT INTO settings VALUES ('language', 'de')"),
    );

    expect(values.notes).toMatch(/Metall · Gewicht 7\.25/);
  });
});

test('the photo of a draft keeps its import time as the time added', async () => {
  const {repository} = await createTestRepository(
    createFixtureServices('version1'),
  );

  const draft = await repository.getLatestDraft();

  expect(JSON.parse(draft.valuesJson).spots[0].newPhotos).toMatchObject([
    {timeSource: 'added'},
  ]);
});

describe('a draft of a stored bag', () => {
  /** Migrates the fixture with one more draft, of a handed-over bag. */
  async function migrateBagDraft(formName: string, getKey, values: object) {
    const services = createFixtureServices('version1');
    const {executeSql} = services.database;
    const [bag] = await executeSql(
      'SELECT * FROM bags WHERE handoverId IS NOT NULL',
    );
    await executeSql(
      "INSERT INTO drafts VALUES (?, ?, ?, ?, NULL, ?, 'null')",
      [getKey(bag), formName, bag.id, bag.eventId, JSON.stringify(values)],
    );
    const {repository} = await createTestRepository(services);
    const readValues = async (key: string) =>
      JSON.parse((await repository.getDraft(key)).valuesJson);
    return {bag, readValues};
  }

  test('keeps only the measurements of the weighing queue', async () => {
    const {bag, readValues} = await migrateBagDraft(
      'bag',
      ({eventId}) => `bag:edit:${eventId}`,
      {label: 'B-001', weightTenths: '4,2', pieceCount: '', notes: ''},
    );

    expect(await readValues(`bag:edit:${bag.eventId}`)).toEqual({
      weight: '4,2',
      pieceCount: '',
    });
  });

  test('moves typed notes to the key of the bag form', async () => {
    const {bag, readValues} = await migrateBagDraft(
      'itemNotes',
      ({id}) => `itemNotes:edit:${id}`,
      {notes: 'Wet'},
    );

    expect(await readValues(`bag:edit:${bag.id}`)).toEqual({notes: 'Wet'});
  });
});
