import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app';

import { createDevSettingsStore } from '../../dev/dev-settings';
import { createFakeServices } from '../../dev/fake-services';
import { addOfflineSwitch } from '../../dev/network.fake';
import { resolveSeed } from '../../dev/samples/seed';
import { addWriteFailureSwitch, createMemoryStorage } from '../../dev/storage.fake';

const connectedNetwork = {
  subscribe(listener) {
    listener(true);
    return () => {};
  },
};
const idleClock = { getNow: () => new Date(), subscribe: () => () => {} };

/** Renders the whole app on fakes. `seed` is a `Seed`; `serviceOverrides` replaces single services. */
export async function renderApp(seed = {}, serviceOverrides = {}) {
  const { settings: initialSettings, entries } = resolveSeed(seed);
  const settings = createDevSettingsStore(initialSettings);
  const storageEntries = new Map(entries);
  const services = {
    ...createFakeServices(settings, idleClock),
    storage: addWriteFailureSwitch(createMemoryStorage(storageEntries), settings),
    network: addOfflineSwitch(connectedNetwork, settings),
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: () => null,
    ...serviceOverrides,
  };

  async function launchApp() {
    render(<App services={services} />);
    await waitFor(() => expect(screen.getAllByRole('button').length).toBeGreaterThan(0));
    await waitForPendingWork();
  }
  await launchApp();

  return {
    services,
    storageEntries,
    async changeSettings(changes) {
      await act(async () => settings.setState(changes));
      await waitForPendingWork();
    },
    /** Runs the idle tasks, and those that they schedule. */
    async runIdleTasks() {
      while (await act(async () => services.idleScheduler.runPendingTasks())) await waitForPendingWork();
    },
    /** Quits the app and launches it again on the same storage. */
    async relaunch() {
      await waitForPendingWork();
      screen.unmount();
      await launchApp();
    },
  };
}

/** Lets zero-delay timers, such as storage writes and query notifications, run. */
export async function waitForPendingWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Presses the one control whose accessibility label matches `label`, a string or a pattern. */
export async function press(label) {
  const control = await waitFor(() => {
    const controls = screen.getAllByLabelText(label).filter((element) => element.props.onClick);
    expect(controls.map((element) => element.props.accessibilityLabel)).toHaveLength(1);
    return controls[0];
  });
  await act(async () => fireEvent.press(control));
  await waitForPendingWork();
}

export async function enterText(label, text) {
  const input = await waitFor(() => {
    const inputs = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
    expect(inputs.length).toBe(1);
    return inputs[0];
  });
  await act(async () => fireEvent.changeText(input, text));
  await waitForPendingWork();
}

export function openTab(name) {
  return press(`${name} tab`);
}
