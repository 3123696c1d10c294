import { SSO_REDIRECT_URL } from '@inkhall/core/protocol/accounts';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import type { SignInWebViewProps } from '../../../src/shared/platform/views';
import {
  COOKIE_HEADER,
  FAILURE_HEADER,
  HTTP_PROXY_PATH,
  LOCATION_HEADER,
  SET_COOKIE_HEADER,
  encodeProxyTarget,
} from '../proxyProtocol';

interface WebPage {
  url: string;
  html: string;
}

/** Loads `url` through the proxy and follows redirects up to SSO_REDIRECT_URL. `cookies` maps a name to its `name=value` pair. */
async function fetchPage(
  url: string,
  cookies: Map<string, string>,
  form?: URLSearchParams,
): Promise<WebPage> {
  if (url.startsWith(SSO_REDIRECT_URL)) {
    return { url, html: '' };
  }
  const response = await fetch(`${HTTP_PROXY_PATH}?${encodeProxyTarget({ url, pinnedKeys: [] })}`, {
    method: form ? 'POST' : 'GET',
    headers: { [COOKIE_HEADER]: [...cookies.values()].join('; ') },
    body: form,
  });
  if (response.headers.has(FAILURE_HEADER)) {
    throw new Error(`Loading url ${url} failed`);
  }
  const cookieLines: string[] = JSON.parse(response.headers.get(SET_COOKIE_HEADER) ?? '[]');
  cookieLines.forEach(line => cookies.set(line.split('=')[0], line.split(';')[0]));

  const redirectUrl = response.headers.get(LOCATION_HEADER);
  return redirectUrl
    ? fetchPage(new URL(redirectUrl, url).href, cookies)
    : { url, html: await response.text() };
}

/** A minimal browser for script-free sign-in pages: an iframe can neither trust the development CA nor report a redirect to the app. */
export function SignInWebView({
  url,
  onRedirect,
  onLoad,
  onError,
}: SignInWebViewProps): ReactElement | null {
  const cookies = useRef(new Map<string, string>());
  const [page, setPage] = useState<WebPage | null>(null);

  function openPage(pageUrl: string, form?: URLSearchParams): void {
    fetchPage(pageUrl, cookies.current, form).then(
      nextPage =>
        nextPage.url.startsWith(SSO_REDIRECT_URL) ? onRedirect(nextPage.url) : setPage(nextPage),
      onError,
    );
  }

  const openFirstPage = useEffectEvent(openPage);
  useEffect(() => openFirstPage(url), [url]);

  function interceptNavigation({
    currentTarget: { contentDocument },
  }: SyntheticEvent<HTMLIFrameElement>): void {
    const resolveUrl = (reference: string | null): string =>
      new URL(reference ?? '', page?.url).href;
    contentDocument?.querySelectorAll('a').forEach(link => {
      link.onclick = event => {
        event.preventDefault();
        openPage(resolveUrl(link.getAttribute('href')));
      };
    });
    contentDocument?.querySelectorAll('form').forEach(form => {
      form.onsubmit = event => {
        event.preventDefault();
        const fields = [...new FormData(form, event.submitter)].map(([name, value]) => [
          name,
          String(value),
        ]);
        openPage(resolveUrl(form.getAttribute('action')), new URLSearchParams(fields));
      };
    });
    onLoad();
  }

  return (
    page && (
      <iframe
        title="Single sign-on"
        className="fitted-content"
        sandbox="allow-same-origin allow-forms"
        srcDoc={page.html}
        onLoad={interceptNavigation}
      />
    )
  );
}
