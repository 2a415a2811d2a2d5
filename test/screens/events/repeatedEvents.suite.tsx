import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {
  enterText,
  getControl,
  getInput,
  launchApp,
  pressControl,
  pressElement,
} from '../../support/app';
import {createVisitRepository} from '../../support/visits';

const MENU_BUTTON = 'More actions for Spring cleanup';

async function launchWithVisit(fields = {}) {
  const context = await createVisitRepository();
  await context.addVisit({place: 'Gull Bay', weights: [3.5], ...fields});
  await context.addEvent({name: 'Dune sweep', place: 'South dunes'});
  await launchApp(context.services);
}

describe('events list', () => {
  it('gives a year its total without the planned cleanups', async () => {
    await launchWithVisit();

    expect(getControl(/Collected in 2026$/)).toHaveTextContent(
      /^1 cleanup · 3\.5\skg/,
    );
  });

  it('counts planned cleanups apart from the total', async () => {
    await launchWithVisit();

    expect(screen.getByText('3.5 kg collected')).toBeOnTheScreen();
    expect(screen.getByText('1 cleanup + 1 planned')).toBeOnTheScreen();
  });

  it('marks the totals that lack an unweighed bag', async () => {
    await launchWithVisit({weights: [3.5, null]});

    expect(screen.getByText('1 cleanup · 3.5+ kg')).toBeOnTheScreen();
    expect(screen.getByText('3.5+ kg collected')).toBeOnTheScreen();
  });

  it('gives no total weight when no bag is weighed', async () => {
    await launchWithVisit({weights: [null]});

    expect(screen.queryByText(/kg/)).toBeNull();
  });

  it('matches a search against the month and the place', async () => {
    await launchWithVisit();

    await enterText('Search cleanups', 'april gull');

    expect(getControl(MENU_BUTTON)).toBeOnTheScreen();
    expect(screen.queryByText('Dune sweep')).toBeNull();
  });

  it('scrolls to the top of the results of a search', async () => {
    await launchWithVisit();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
    scrollTo.mockClear();

    await enterText('Search cleanups', 'u');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  it('gives the date in the menu', async () => {
    await launchWithVisit();

    await pressControl(MENU_BUTTON);

    expect(screen.getByText('18 Apr 2026 · Gull Bay')).toBeOnTheScreen();
  });

  it('gives the date in the delete confirmation', async () => {
    await launchWithVisit();
    await pressControl(MENU_BUTTON);

    await pressControl('Delete');

    expect(screen.getByText(/^The cleanup of 18 Apr 2026\./)).toBeOnTheScreen();
  });
});

describe('event form', () => {
  it('copies the notes of a repeated cleanup', async () => {
    await launchWithVisit({notes: 'Park at the kiosk'});
    await pressControl(MENU_BUTTON);

    await pressControl('Repeat this cleanup');

    expect(getInput('Notes')).toHaveDisplayValue('Park at the kiosk');
  });

  it('warns when a changed place detaches a repeat from its source', async () => {
    await launchWithVisit();
    await pressControl(MENU_BUTTON);
    await pressControl('Repeat this cleanup');
    expect(screen.queryByText('This counts as another place')).toBeNull();

    await enterText('Place', 'Gull Bay north');

    expect(screen.getByText('This counts as another place')).toBeOnTheScreen();
  });

  it('warns about a cleared place when the name is used at several places', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({place: 'Gull Bay'});
    await addVisit({place: 'Seal Cove'});
    await launchApp(services);
    await pressElement(screen.getAllByLabelText(MENU_BUTTON)[0]);
    await pressControl('Repeat this cleanup');

    await enterText('Place', '');

    expect(screen.getByText('This counts as another place')).toBeOnTheScreen();
  });

  it('completes an earlier place', async () => {
    await launchWithVisit();
    await pressControl('Create');
    await enterText('Place', 'gul');
    expect(screen.queryByRole('button', {name: 'South dunes'})).toBeNull();

    await pressControl('Gull Bay');

    expect(getInput('Place')).toHaveDisplayValue('Gull Bay');
  });
});
