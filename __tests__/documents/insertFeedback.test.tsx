import { act, screen } from '@testing-library/react-native';
import { startServer } from '../connection/startServices';
import { pressButton } from '../support/renderApp';
import { buildPdf } from './fixtures/pdfFiles';
import { openTestDocuments } from './openTestDocuments';
import { renderDocuments } from './renderDocuments';

let server, phone;

beforeEach(async () => {
  server = await startServer();
  phone = await openTestDocuments(server, (await server.seedProject()).project);
  renderDocuments(phone);
});

function insertPdf() {
  return act(async () => phone.insertFile('Plan.pdf', await buildPdf()));
}

test('links to the system settings when file access is denied', async () => {
  phone.platform.pickFile = async () => ({ status: 'denied' });
  const openSystemSettings = jest.spyOn(phone.platform, 'openSystemSettings');
  await act(() => phone.documents.insertDocument());
  await screen.findByText('File access needed');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('removes the card when its upload is cancelled', async () => {
  server.faults.addRule({ kind: 'delay', path: '/assets' });
  await insertPdf();

  await pressButton('Cancel upload');

  expect(phone.getItems()).toEqual([]);
});

test('offers no Retry for content that the server refuses', async () => {
  server.faults.addRule({ kind: 'fail', status: 415, path: '/assets' });

  await insertPdf();

  await screen.findByText('This isn’t a valid document');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
