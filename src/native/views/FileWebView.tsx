import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { FileWebViewProps } from '../../shared/platform/views';
import { fileStorage } from '../files/fileStorage';

/** iOS converts an Office file to pages under the Quick Look scheme. */
const LOCAL_URL_PATTERN = /^(file:\/\/\/|x-apple-ql-id:|about:blank$)/;

export function FileWebView({ path, onError }: FileWebViewProps): ReactElement {
  const fileUri = fileStorage.getFileUri(path);
  return (
    <WebView
      source={{ uri: fileUri }}
      // A URL outside the whitelist would skip the callback and open in the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => LOCAL_URL_PATTERN.test(url)}
      javaScriptEnabled={false}
      incognito
      allowFileAccess
      allowingReadAccessToURL={fileUri}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
