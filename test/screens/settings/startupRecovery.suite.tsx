import {screen} from '@testing-library/react-native';

import {getNewRecordDraftKey} from '../../../models/draft';
import {getControl, getInput, launchApp, pressControl} from '../../support/app';
import {buildDraft} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';

let consoleError: jest.SpyInstance;

// React logs each error that a boundary catches. No other error may be logged.
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  const {calls} = consoleError.mock;
  consoleError.mockRestore();
  expect(calls).not.toEqual([]);
  for (const call of calls) {
    expect(call.join(' ')).toContain('RecoveryBoundary');
  }
});

/** Formatting the date of this draft throws while the event form renders. */
async function launchWithInvalidDraft() {
  const {services, repository} = await createActiveCleanup();
  await repository.saveDraft(
    buildDraft({
      key: getNewRecordDraftKey('event', ''),
      formName: 'event',
      valuesJson: JSON.stringify({name: 'Autumn cleanup', date: 'invalid'}),
      navigationStateJson: JSON.stringify({
        index: 1,
        routes: [{name: 'Events'}, {name: 'EventForm', params: {}}],
      }),
    }),
  );
  await launchApp(services);
  return services;
}

test('shows the recovery screen after a render error', async () => {
  await launchWithInvalidDraft();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('continues at the events list and keeps the draft', async () => {
  const {database} = await launchWithInvalidDraft();

  await pressControl('Back to cleanups');

  expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
  expect(await database.executeSql('SELECT key FROM drafts')).toHaveLength(1);
});

test('opens the form again after its draft is discarded', async () => {
  await launchWithInvalidDraft();
  await pressControl('Discard unsaved entries');
  await pressControl('Discard');

  await pressControl('Create');

  expect(getInput('Name')).toHaveDisplayValue('');
});

test('saves a backup from the recovery screen', async () => {
  const {fileDialogs} = await launchWithInvalidDraft();

  await pressControl('Save backup');

  expect(fileDialogs.savedFiles).toHaveLength(1);
});
