import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import type { Services } from '../src/services/types';
import { openRepository } from '../src/store/openRepository';
import { createSettingsStore, type Settings } from '../src/store/settings';
import { createTestServices } from './createTestServices';
import { flushUpdates } from './interactions';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

async function createTestApp() {
  const { services, device } = await createTestServices();
  return { services, device, repository: await openRepository(services) };
}

async function launchApp(services: Services) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function restartApp({ services }: TestApp) {
  screen.unmount();
  await launchApp(services);
}

interface RenderOptions {
  settings?: Partial<Settings>;
  /** Prepares the stored data and the device before the launch. */
  arrange?: (app: TestApp) => unknown;
}

/** Launches a fresh install past its welcome screen. */
export async function renderApp({ settings, arrange }: RenderOptions = {}) {
  const app = await createTestApp();
  createSettingsStore(app.services.keyValueStore).updateSettings({
    hasSeenWelcome: true,
    ...settings,
  });
  await arrange?.(app);
  await launchApp(app.services);
  return app;
}
