import { fireEvent, render, screen } from '@testing-library/react-native';
import { FileWebView } from '../../src/native/views/FileWebView';
import { PdfView } from '../../src/native/views/PdfView';
import { SignInWebView } from '../../src/native/views/SignInWebView';

jest.mock('react-native-blob-util', () => require('./blobUtilStandIn').blobUtil);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const callbacks = {
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onRedirect: jest.fn(),
  onError: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('PdfView', () => {
  const setPage = jest.fn();
  const buildView = props => (
    <PdfView path="/data/a.pdf" pageNumber={1} {...callbacks} {...props} />
  );

  beforeEach(() => {
    render(buildView(), { createNodeMock: () => ({ setPage }) });
  });

  test('shows the local file with certificate validation on', () => {
    expect(screen.root.props).toMatchObject({
      source: { uri: 'file:///data/a.pdf' },
      trustAllCerts: false,
    });
  });

  test('navigates with setPage, because a new page prop reloads the file on Android', () => {
    screen.rerender(buildView({ pageNumber: 3 }));

    expect(setPage).toHaveBeenCalledWith(3);
    expect(screen.root).toHaveProp('page', 1);
  });

  test('does not interrupt a swipe by navigating to the page that it reported', () => {
    fireEvent(screen.root, 'pageChanged', 2, 3);

    screen.rerender(buildView({ pageNumber: callbacks.onPageChange.mock.lastCall[0] }));

    expect(setPage).not.toHaveBeenCalled();
  });

  test('remounts for a new password', () => {
    const lockedView = screen.root;

    screen.rerender(buildView({ password: 'document password' }));

    expect(screen.root === lockedView).toBe(false);
  });

  test.each([
    ['Password required or incorrect password.', 'passwordRequired'],
    ['Load pdf failed.', 'damaged'],
  ])('reports the error %j as %s', (message, expectedReason) => {
    fireEvent(screen.root, 'error', new Error(message));

    expect(callbacks.onError).toHaveBeenCalledWith(expectedReason);
  });
});

describe('FileWebView', () => {
  beforeEach(() => {
    render(<FileWebView path="/data/a.docx" {...callbacks} />);
  });

  test('can read one file, with JavaScript off', () => {
    expect(screen.root.props).toMatchObject({
      allowingReadAccessToURL: 'file:///data/a.docx',
      javaScriptEnabled: false,
    });
  });

  test.each([
    ['file:///data/a.docx', true],
    ['x-apple-ql-id://1/sheet1.html', true],
    ['https://example.com/', false],
    ['file://example.com/share', false],
    ['tel:123', false],
  ])('answers a load of %s with %s', (url, isAllowed) => {
    expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', { url })).toBe(isAllowed);
  });
});

describe('SignInWebView', () => {
  const REDIRECT_URL = 'inkhall://sso?code=1&state=2';

  beforeEach(() => {
    render(<SignInWebView url="https://boards.example.com/sso" {...callbacks} />);
  });

  test.each([
    ['https://identity.example.com/login', true],
    ['http://identity.example.com/login', false],
    ['intent://other-app', false],
    [REDIRECT_URL, false],
  ])('answers a load of %s with %s', (url, isAllowed) => {
    expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', { url })).toBe(isAllowed);
  });

  test.each([
    ['shouldStartLoadWithRequest', { url: REDIRECT_URL }],
    ['navigationStateChange', { url: REDIRECT_URL }],
    ['error', { nativeEvent: { url: REDIRECT_URL } }],
  ])('reports a redirect from %s once, after the cookies are removed', (eventName, event) => {
    fireEvent(screen.root, eventName, event);

    fireEvent(screen.root, 'loadEnd');
    fireEvent(screen.root, 'loadEnd');

    expect(callbacks.onRedirect.mock.calls).toEqual([[REDIRECT_URL]]);
    expect(callbacks.onError).not.toHaveBeenCalled();
  });

  test('ignores a URL that only starts like the redirect', () => {
    fireEvent(screen.root, 'navigationStateChange', { url: 'inkhall://sso.example.com?code=1' });
    fireEvent(screen.root, 'loadEnd');

    expect(callbacks.onRedirect).not.toHaveBeenCalled();
  });

  test('reports a page that fails to load', () => {
    fireEvent(screen.root, 'error', { nativeEvent: { url: 'https://identity.example.com/' } });

    expect(callbacks.onError).toHaveBeenCalled();
  });
});
