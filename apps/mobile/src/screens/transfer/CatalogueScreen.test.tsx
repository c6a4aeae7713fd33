import { act, screen } from '@testing-library/react-native';
import { serveCatalogue } from '../../../test/fixtures/appFixtures';
import { startTestServer } from '../../../test/fixtures/startTestServer';
import { flushUpdates, openTab, pressControl } from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';

const getCatalogueUrl = serveCatalogue();

async function openCatalogue(mode?: string) {
  const app = await renderApp();
  app.services.catalogue.baseUrl = getCatalogueUrl(mode);
  await openTab('Collections');
  await pressControl('Get collections');
  return app;
}

async function reopenCatalogue({ services }: TestApp, mode?: string) {
  await pressControl('Back');
  services.catalogue.baseUrl = getCatalogueUrl(mode);
  await pressControl('Get collections');
}

test('the app sends no request until the catalogue is opened', async () => {
  const server = await startTestServer();
  await renderApp({ arrange: ({ services }) => (services.catalogue.baseUrl = server.baseUrl) });

  await openTab('Collections');
  await server.stopServer();

  expect(server.requestedPaths).toEqual([]);
});

test('a downloaded set can be updated to a newer version', async () => {
  const app = await openCatalogue();
  await pressControl('Download Numbers');
  await screen.findByLabelText('Downloaded. Open Numbers');

  await reopenCatalogue(app, 'updated');
  await pressControl('Update Numbers');
  await screen.findByLabelText('Downloaded. Open Numbers');
  await flushUpdates();

  expect(await app.repository.collections.listCollections()).toMatchObject([
    { name: 'Numbers', catalogueVersion: 2 },
  ]);
});

test('a cancelled download shows no failure', async () => {
  await openCatalogue('slow');
  await pressControl('Download Numbers');

  await pressControl('Cancel download of Numbers');

  expect(await screen.findByRole('button', { name: 'Download Numbers' })).toBeEnabled();
  expect(screen.queryByText(/^Download (failed|cancelled)/)).not.toBeOnTheScreen();
});

test('an unreachable server shows the cached list with Download disabled', async () => {
  const app = await openCatalogue();
  await screen.findByText('Numbers');

  await reopenCatalogue(app, 'error');

  expect(await screen.findByText('Couldn’t load the catalogue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download Numbers' })).toBeDisabled();
});

test('going offline shows the message above the cached list with Download disabled', async () => {
  const { device } = await openCatalogue();
  await screen.findByText('Numbers');

  act(() => device.setOffline(true));

  expect(screen.getByText('Connect to the internet to browse new collections')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download Numbers' })).toBeDisabled();
});

test('Try again loads the list after a failure', async () => {
  const { services } = await openCatalogue('error');
  await screen.findByText('Connect to the internet to browse new collections');
  services.catalogue.baseUrl = getCatalogueUrl();

  await pressControl('Try again');

  expect(await screen.findByText('Street food')).toBeOnTheScreen();
});

test('a download can still be cancelled after the screen is reopened', async () => {
  const app = await openCatalogue();
  const { fileSystem } = app.services;
  const { writeBase64 } = fileSystem;
  let resumeWrites = () => {};
  const resumption = new Promise<void>(resolve => (resumeWrites = resolve));
  fileSystem.writeBase64 = (path, base64) => resumption.then(() => writeBase64(path, base64));
  await pressControl('Download Numbers');
  await reopenCatalogue(app);

  await pressControl('Cancel download of Numbers');
  resumeWrites();

  expect(await screen.findByText('Download cancelled')).toBeOnTheScreen();
});
