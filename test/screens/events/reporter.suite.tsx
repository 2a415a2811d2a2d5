import {screen} from '@testing-library/react-native';

import {createRecordedCleanup} from '../../export/exportFixtures';
import {
  advanceTime,
  DRAFT_DEADLINE_MS,
  enterText,
  getControl,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

const OFFER = 'Name your group in reports?';

async function openReporterForm() {
  const cleanup = await createActiveCleanup();
  await launchApp(cleanup.services);
  await pressControl('Settings');
  await pressControl('Who reports');
  return cleanup;
}

async function openExportMenu() {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Summary');
  await pressControl('Export');
  return services;
}

describe('form', () => {
  it('shows the saved values in Settings, and leaves no draft', async () => {
    const {repository} = await openReporterForm();
    await enterText('Group name', ' Friends of Gull Bay ');
    await enterText('Contact', 'bay@example.org');
    await advanceTime(DRAFT_DEADLINE_MS);
    await pressControl('Save');

    expect(getControl('Who reports')).toHaveTextContent(
      /Friends of Gull Bay · bay@example\.org/,
    );
    expect(await repository.getLatestDraft()).toBeNull();
  });

  it('refuses a name over the limit', async () => {
    await openReporterForm();
    await enterText('Group name', 'x'.repeat(81));
    await pressControl('Save');

    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  });
});

describe('offer', () => {
  it('leads to the form, whose name the first report then has', async () => {
    const {sharing} = await openExportMenu();
    await pressControl('Add name');
    await enterText('Group name', 'Friends of Gull Bay');
    await pressControl('Save');
    await pressControl('Export');
    await pressControl('Share text report');

    expect(sharing.sharedTexts[0]).toContain(
      'Reported by: Friends of Gull Bay',
    );
  });

  it('does not block the first export', async () => {
    const {sharing} = await openExportMenu();
    expect(screen.getByText(OFFER)).toBeOnTheScreen();
    await pressControl('Share text report');

    expect(sharing.sharedTexts).toHaveLength(1);
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('does not return after a restart', async () => {
    const services = await openExportMenu();
    await pressControl('Share text report');
    await killApp(services);
    await launchAtEvent(services, 'Summary');
    await pressControl('Export');

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('follows a receipt that is the first export', async () => {
    const {services} = await createRecordedCleanup();
    await launchAtEvent(services, 'Handover');
    await pressControl(/17:21/);
    await pressControl('Share receipt');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.getByText(OFFER)).toBeOnTheScreen();
  });
});
