import {screen} from '@testing-library/react-native';

import {
  enterText,
  getInput,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createFakeServices} from '../../support/fakeServices';
import {createActiveCleanup} from '../../support/testRepository';

test.each([
  [['de-AT'], 'Noch keine Aktionen'],
  [['es-MX'], 'Aún no hay limpiezas'],
  [['fr-FR'], 'Aucun nettoyage pour l’instant'],
  [['it-IT'], 'Ancora nessuna pulizia'],
  [['ja-JP', 'nl-BE'], 'Nog geen opruimacties'],
  [['ja-JP'], 'No cleanups yet'],
])('a phone set to %j shows %p', async (languageTags, expected) => {
  const services = createFakeServices();
  services.locale.languageTags = languageTags;

  await launchApp(services);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a chosen language applies without a restart', async () => {
  await launchApp(createFakeServices());
  await pressControl('Settings');
  await pressControl('Language');

  await pressControl('Deutsch');

  expect(
    screen.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeOnTheScreen();
});

test('in German, 3,5 stays 3.5 kg when the bag is saved again', async () => {
  const {services} = await createActiveCleanup();
  services.locale.languageTags = ['de-DE'];
  await launchAtEvent(services, 'Säcke');
  await pressControl('Sack erfassen');
  await enterText('Gewicht', '3,5');
  await pressControl('Speichern');

  await pressControl(/^B-001/);
  expect(getInput('Gewicht')).toHaveDisplayValue('3,5');
  await enterText('Teile', '12');
  await pressControl('Speichern');

  expect(
    await services.database.executeSql(
      'SELECT weightTenths, pieceCount FROM bags',
    ),
  ).toEqual([{weightTenths: 35, pieceCount: 12}]);
});
