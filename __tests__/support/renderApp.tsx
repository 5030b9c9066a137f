import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import type { Records } from '../../dev/api-server/records';
import { createApiServer, type ApiServer } from '../../dev/api-server/server';
import { createTestNetwork, createTestServices, type TestServices } from './services';

/** A Tuesday, when the test user's Europe/London equals UTC. */
export const TEST_NOW = '2027-01-12T09:41:00Z';

const RENDER_INTERVAL_MS = 50;
const MAX_STEP_COUNT = 20;
const SETTLE_DURATION_MS = 400;

interface Options extends Partial<Records> {
  isSignedIn?: boolean;
  /** The deep link that launches the app. */
  url?: string;
  now?: string;
  /** Arranges the server and the fakes before the app starts. */
  beforeLaunch?: (context: { server: ApiServer; services: TestServices }) => void;
}

/** Advances the fake clock in steps, because effects run, and set timers, only between acts. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  const stepCount = Math.min(Math.ceil(durationMs / RENDER_INTERVAL_MS), MAX_STEP_COUNT);
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Launches the whole app on fake timers, against an in-memory server that holds `records`. */
export async function renderApp({
  isSignedIn = true,
  url,
  now = TEST_NOW,
  beforeLaunch,
  ...records
}: Options = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  const server = createApiServer(records);
  const network = createTestNetwork();
  const services = createTestServices(server, network, isSignedIn ? 'session-token' : null);

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
  }

  beforeLaunch?.({ server, services });
  await launchApp();

  return {
    user: userEvent.setup(),
    server,
    services,
    network: { setOnline: (isOnline: boolean) => act(() => network.setOnline(isOnline)) },
    /** A cold start that keeps the device's storage. */
    async restartApp() {
      screen.unmount();
      await advanceTime();
      await launchApp();
    },
  };
}
