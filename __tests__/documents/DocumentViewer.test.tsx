import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, rmSync } from 'node:fs';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { getOriginalFile } from '../../src/features/documents/api/assetFiles';
import { enterText, pressButton } from '../support/renderApp';
import { buildOrientedJpeg } from './fixtures/imageFiles';
import { buildDocx, buildPptx, buildXlsx } from './fixtures/officeFiles';
import { LANDSCAPE_PAGE, PORTRAIT_PAGE, buildPdf } from './fixtures/pdfFiles';
import { openTestDocuments } from './openTestDocuments';
import { renderDocuments } from './renderDocuments';
import { seedDocument } from './seedDocument';

let server, pdf, document, phone;

beforeAll(async () => {
  server = await startStandInServer();
  pdf = await buildPdf([PORTRAIT_PAGE, LANDSCAPE_PAGE]);
});

afterEach(() => server.faults.clearRules());

afterAll(() => server.close());

async function showBoard(fileName = 'Plan.pdf', bytes = pdf, user = TEST_ACCOUNTS.owner) {
  document = await seedDocument(server, fileName, bytes);
  phone = await openTestDocuments(server, document.project, { user });
  renderDocuments(phone);
}

function tapDocument() {
  act(() => phone.editor.documentTaps.emit(document.item));
}

async function openPdf(eventName = 'load', eventValue = 2) {
  tapDocument();
  fireEvent(await screen.findByTestId('PdfView'), eventName, eventValue);
}

async function readShownFile(testId) {
  return readFileSync((await screen.findByTestId(testId)).props.path);
}

function disconnectNetwork() {
  server.faults.addRule({ kind: 'dropRequest' });
  act(() => phone.deviceState.setState({ hasNetwork: false }));
}

describe('a PDF', () => {
  beforeEach(() => showBoard());

  test.each(['Next page', 'Page 2'])('goes to page 2 with the button %s', async label => {
    await openPdf();

    await pressButton(label);

    expect(screen.getByTestId('PdfView')).toHaveProp('pageNumber', 2);
  });

  test('follows a swipe in the PDF view', async () => {
    await openPdf();

    fireEvent(screen.getByTestId('PdfView'), 'pageChange', 2);

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('adds a page to the board as a locked item in its own proportions', async () => {
    await openPdf();
    await pressButton('Next page');

    await pressButton('Add page to board');

    await waitFor(() => expect(phone.getItems()).toHaveLength(2));
    const pageItem = phone.getItems()[1];
    expect(pageItem).toMatchObject({ style: { locked: true }, content: { pageNumber: 2 } });
    expect(pageItem.w / pageItem.h).toBeCloseTo(LANDSCAPE_PAGE.width / LANDSCAPE_PAGE.height);
  });

  test('passes an entered password to the PDF view', async () => {
    await openPdf('error', 'passwordRequired');

    await enterText('Password', '1234');
    await pressButton('Unlock');

    expect(screen.getByTestId('PdfView')).toHaveProp('password', '1234');
  });

  test('says that a password is incorrect', async () => {
    await openPdf('error', 'passwordRequired');
    await enterText('Password', '0000');
    await pressButton('Unlock');

    fireEvent(screen.getByTestId('PdfView'), 'error', 'passwordRequired');

    expect(screen.getByText('Incorrect password. Try again.')).toBeOnTheScreen();
  });

  test('says that the file is damaged', async () => {
    await openPdf('error', 'damaged');

    expect(screen.getByText(/It’s damaged/)).toBeOnTheScreen();
  });

  test('says that the server has lost the file', async () => {
    rmSync(document.filePath);

    tapDocument();

    expect(await screen.findByText('This file isn’t available')).toBeOnTheScreen();
  });

  test('is shown from disk after a failed download is retried', async () => {
    server.faults.addRule({ kind: 'fail', status: 500, path: '/assets', count: 1 });
    tapDocument();

    await pressButton('Try again');

    expect(await readShownFile('PdfView')).toEqual(pdf);
  });

  test('opens offline once it has been downloaded', async () => {
    await phone.fileCache.fetchFile(getOriginalFile(document.project.id, document.item.content));
    disconnectNetwork();

    tapDocument();

    expect(await readShownFile('PdfView')).toEqual(pdf);
  });

  test('says that its first opening needs a connection', async () => {
    disconnectNetwork();

    tapDocument();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('an Office file', () => {
  test("is shown as the server's PDF rendition on Android", async () => {
    await showBoard('Agenda.docx', buildDocx());

    tapDocument();

    expect(String(await readShownFile('PdfView'))).toMatch(/^%PDF/);
  });

  test('is shown in the web view, under its extension, on iOS', async () => {
    await showBoard('Agenda.docx', buildDocx());
    phone.platform.canRenderOfficeFiles = true;

    tapDocument();

    expect((await screen.findByTestId('FileWebView')).props.path).toMatch(/\.docx$/);
  });

  test.each([
    ['Agenda.docx', buildDocx()],
    ['Slides.pptx', buildPptx()],
    ['Budget.xlsx', buildXlsx()],
  ])('%s opens in another app when the server has no rendition', async (fileName, bytes) => {
    server.faults.addRule({ kind: 'fail', status: 415, path: '/pdf' });
    await showBoard(fileName, bytes);
    tapDocument();

    await pressButton('Open in another app');

    await waitFor(() => expect(phone.platform.sharedFiles).toMatchObject([{ fileName }]));
    expect(readFileSync(phone.platform.sharedFiles[0].path)).toEqual(bytes);
  });
});

test('an image reaches the web view with its EXIF orientation intact', async () => {
  const jpeg = await buildOrientedJpeg(6);
  await showBoard('Photo.jpg', jpeg);

  tapDocument();

  expect(await readShownFile('FileWebView')).toEqual(jpeg);
});

describe('a member with the viewer role', () => {
  test('cannot add a page to the board', async () => {
    await showBoard('Plan.pdf', pdf, TEST_ACCOUNTS.viewer);

    await openPdf();

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add page to board' })).toBeNull();
  });

  test('cannot take a file with no preview out of the app', async () => {
    server.faults.addRule({ kind: 'noFeatures' });
    await showBoard('Agenda.docx', buildDocx(), TEST_ACCOUNTS.viewer);

    tapDocument();

    await screen.findByText('No preview for this file');
    expect(screen.queryByRole('button', { name: 'Open in another app' })).toBeNull();
  });
});
