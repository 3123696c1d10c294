import { SSO_REDIRECT_URL } from '@inkhall/core/protocol/accounts';
import { useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { SignInWebViewProps } from '../../shared/platform/views';

const SECURE_URL_PATTERN = /^(https:|about:)/;
const BLANK_PAGE = { html: '<!doctype html>' };

export function SignInWebView({
  url,
  onRedirect,
  onLoad,
  onError,
}: SignInWebViewProps): ReactElement {
  const [redirectUrl, setRedirectUrl] = useState<string | null>(null);
  const hasReportedRedirectRef = useRef(false);

  /** Android can skip the load callback, so navigation and error events are checked too. */
  function captureRedirect(navigationUrl: string | undefined): boolean {
    if (navigationUrl?.split('?')[0] !== SSO_REDIRECT_URL) {
      return false;
    }
    setRedirectUrl(navigationUrl);
    return true;
  }

  function reportRedirect(): void {
    if (redirectUrl !== null && !hasReportedRedirectRef.current) {
      hasReportedRedirectRef.current = true;
      onRedirect(redirectUrl);
    }
  }

  if (redirectUrl !== null) {
    // Android stores the identity provider's cookies, and clears them when an incognito view mounts.
    return (
      <WebView
        key="cookieRemoval"
        source={BLANK_PAGE}
        originWhitelist={['*']}
        incognito
        onLoadEnd={reportRedirect}
      />
    );
  }
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside the whitelist would skip the callback and open in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        !captureRedirect(request.url) && SECURE_URL_PATTERN.test(request.url)
      }
      onNavigationStateChange={navigation => captureRedirect(navigation.url)}
      incognito
      setSupportMultipleWindows={false}
      fraudulentWebsiteWarningEnabled={false}
      onLoad={onLoad}
      onError={({ nativeEvent }) => {
        if (!captureRedirect(nativeEvent.url)) {
          onError();
        }
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
