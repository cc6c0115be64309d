import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@/constants/time';
import { getDivisionPath, getMemberPath } from '@/lib/routes';
import { getSnapshotCredits } from '@/store/snapshot';
import { PREFERENCES_STORAGE_KEY } from '@/store/preferences-store';
import { createFakeNotifier } from '../fakes/fake-notifier';
import { addMySpeech, addMyVote, FOLLOWING_PREFERENCES } from '../support/alert-runtime';
import { HEXHAM, HEXHAM_MP } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { startTestServer } from '../support/test-server';

const MY_MP_PREFERENCES = { myConstituencyId: HEXHAM.id };

async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

const renderSettings = (options) => renderApp({ path: '/settings', ...options });
const pressButton = async (name) => pressElement(await screen.findByRole('button', { name }));
const getAlertSwitch = () => screen.getByRole('switch', { name: /Alerts/ });
const readStoredPreferences = ({ storage }) => JSON.parse(storage.values.get(PREFERENCES_STORAGE_KEY));

async function renderFollowingSettings() {
  const context = await renderSettings({ preferences: FOLLOWING_PREFERENCES });
  await screen.findByText(/^Last check: Today at/);
  return context;
}

describe('my MP', () => {
  test('shows the MP without a request', async () => {
    const { server } = await renderSettings({ preferences: MY_MP_PREFERENCES });

    expect(screen.getByText(HEXHAM_MP.name)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('opens Find my MP from Change', async () => {
    const { getPathname } = await renderSettings({ preferences: MY_MP_PREFERENCES });

    await pressButton('Change my MP');

    expect(getPathname()).toBe('/find-my-mp');
  });

  test('clears the constituency and turns alerts off after confirmation', async () => {
    const { services } = await renderFollowingSettings();

    await pressButton('Clear my MP');
    await pressButton('Yes, clear my MP');

    expect(readStoredPreferences(services)).toMatchObject({ myConstituencyId: null, notificationsOn: false });
  });

  test('unregisters the task when the MP is cleared', async () => {
    const { services } = await renderFollowingSettings();

    await pressButton('Clear my MP');
    await pressButton('Yes, clear my MP');

    await waitFor(() => expect(services.notifier.state.isTaskRegistered).toBe(false));
  });

  test('keeps the constituency when clearing is canceled', async () => {
    const { services } = await renderSettings({ preferences: MY_MP_PREFERENCES });

    await pressButton('Clear my MP');
    await pressButton('Keep my MP');

    expect(readStoredPreferences(services).myConstituencyId).toBe(HEXHAM.id);
  });
});

describe('alerts switch', () => {
  test('opens Find my MP without a permission request when no MP is set', async () => {
    const { services, getPathname } = await renderSettings();

    await pressElement(getAlertSwitch());

    expect(getPathname()).toBe('/find-my-mp');
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('unregisters the task when it is turned off', async () => {
    const { services } = await renderFollowingSettings();

    await pressElement(getAlertSwitch());

    await waitFor(() => expect(services.notifier.state.isTaskRegistered).toBe(false));
  });

  test('returns to off with a message when the permission request rejects', async () => {
    const { services } = await renderSettings({ preferences: MY_MP_PREFERENCES });
    services.notifier.requestPermission.mockRejectedValueOnce(new Error('Permissions module is unavailable'));

    await pressElement(getAlertSwitch());

    expect(await screen.findByText(/Couldn’t turn alerts on/)).toBeOnTheScreen();
    expect(getAlertSwitch()).not.toBeChecked();
  });
});

describe('revoked permission', () => {
  async function renderRevokedSettings() {
    const context = await renderFollowingSettings();
    context.services.notifier.state.isPermissionGranted = false;
    await act(context.services.appState.enterForeground);
    return context;
  }

  test('turns the switch off and shows the prompt', async () => {
    await renderRevokedSettings();

    expect(getAlertSwitch()).not.toBeChecked();
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  });

  test('hides the prompt when the permission is granted again', async () => {
    const { services } = await renderRevokedSettings();
    services.notifier.state.isPermissionGranted = true;

    await act(services.appState.enterForeground);

    expect(screen.queryByText('Notifications are blocked')).not.toBeOnTheScreen();
  });

  test('hides the prompt on "Not now"', async () => {
    await renderRevokedSettings();

    await pressButton('Not now');

    expect(screen.queryByText('Notifications are blocked')).not.toBeOnTheScreen();
  });
});

describe('alert taps', () => {
  test('opens the speech while the app is running', async () => {
    const { server, services } = await renderFollowingSettings();
    addMySpeech(server, { html: 'Sample text of a new speech.' });
    await act(services.notifier.runBackgroundCheck);

    await act(async () => services.notifier.tapAlert(services.notifier.alerts[0]));

    expect(await screen.findByText('Sample text of a new speech.')).toBeOnTheScreen();
  });

  test('opens the division from a closed app', async () => {
    const server = await startTestServer();
    const division = addMyVote(server, { title: 'Sample motion from an alert' });

    await renderSettings({ server, notifier: createFakeNotifier({ launchPath: getDivisionPath(division) }) });

    expect(await screen.findByText('Sample motion from an alert')).toBeOnTheScreen();
  });
});

describe('Follow button', () => {
  async function renderProfile(options) {
    const context = await renderApp({
      path: getMemberPath(HEXHAM_MP.id),
      preferences: MY_MP_PREFERENCES,
      ...options,
    });
    await screen.findAllByText(/^Sample .* Bill/);
    await flushUpdates(100);
    return context;
  }

  test('turns on the same preference as the switch', async () => {
    const { services } = await renderProfile();

    await pressElement(await screen.findByRole('switch', { name: 'Follow' }));

    await waitFor(() => expect(readStoredPreferences(services).notificationsOn).toBe(true));
  });

  test('offers the system settings when the permission is denied', async () => {
    const { services } = await renderProfile({
      notifier: createFakeNotifier({ isPermissionGranted: false }),
    });

    await pressElement(await screen.findByRole('switch', { name: 'Follow' }));
    await pressElement(await screen.findByRole('button', { name: 'Open phone settings' }));

    expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('display', () => {
  test('applies the selected appearance', async () => {
    const { services } = await renderSettings();

    await pressButton(/Appearance/);
    await pressElement(screen.getByRole('radio', { name: /Dark/ }));

    expect(services.systemAppearance.setPreference).toHaveBeenLastCalledWith('dark');
  });

  test('stores reducedMotion', async () => {
    const { services } = await renderSettings();

    await pressElement(screen.getByRole('switch', { name: /Reduce motion/ }));

    expect(readStoredPreferences(services).reducedMotion).toBe(true);
  });
});

describe('data', () => {
  test('stores the time of a successful refresh', async () => {
    const { services } = await renderSettings();
    await services.clock.advance(HOUR_MS);

    await pressButton('Refresh');

    await waitFor(() => expect(readStoredPreferences(services).lastSyncAtMs).toBe(services.clock.getNowMs()));
  });

  test('reports a failed refresh', async () => {
    const { server } = await renderSettings();
    server.faults.add({ mode: 'serverError' });

    await pressButton('Refresh');

    expect(await screen.findByText(/Couldn’t update everything/)).toBeOnTheScreen();
  });

  test('gives the date of the snapshot before the first sync', async () => {
    await renderSettings({ isOnline: false, preferences: { lastSyncAtMs: null } });

    expect(screen.getByText(/^Built-in data from/)).toBeOnTheScreen();
  });

  test('changes "Today" to "Yesterday" on foreground after midnight', async () => {
    const { services } = await renderSettings({ isOnline: false });
    await services.clock.advance(24 * HOUR_MS);

    await act(services.appState.enterForeground);

    expect(screen.getByText(/^Yesterday at/)).toBeOnTheScreen();
  });
});

describe('Privacy and About', () => {
  async function renderAbout() {
    const context = await renderSettings();
    await pressButton(/Independent of Parliament/);
    return context;
  }

  test('Privacy says that profiles and alerts name a member to Parliament', async () => {
    await renderSettings();

    await pressButton(/Privacy/);

    expect(screen.getByText(/Opening a profile asks Parliament/)).toBeOnTheScreen();
    expect(screen.getByText(/asks Parliament about that member/)).toBeOnTheScreen();
  });

  test('About shows the independence notice and the version', async () => {
    const { services } = await renderAbout();

    expect(screen.getByText(/not endorsed by, the UK Parliament/)).toBeOnTheScreen();
    expect(screen.getByText(`Greenbench ${services.appVersion}`)).toBeOnTheScreen();
  });

  test('About shows every credit of the snapshot', async () => {
    await renderAbout();

    getSnapshotCredits().forEach((credit) => expect(screen.getByText(credit)).toBeOnTheScreen());
  });

  test('About opens a source in the browser', async () => {
    const { services } = await renderAbout();

    await pressElement(screen.getByRole('link', { name: /Speeches and debates/ }));

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://hansard.parliament.uk/');
  });

  test.each([
    [/Constituency map layout/, 'Copyright (c) 2017- Open Innovations', /^Permission is hereby granted/],
    [/Typefaces/, /The Spline Sans Project Authors/, /^SIL OPEN FONT LICENSE Version 1.1/],
  ])('About shows the notice and license text of %s', async (rowName, copyright, licenseText) => {
    await renderAbout();

    await pressButton(rowName);

    expect(screen.getByText(copyright)).toBeOnTheScreen();
    expect(screen.getByText(licenseText)).toBeOnTheScreen();
  });
});
