// The preview's counterpart of index.js: it hands the browser stand-ins to the app.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { preserveFocusOnPress, suppressBrowserGestures } from './phoneInput';
import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { enableWheelGestures } from './wheelGestures';

async function startPreview(): Promise<void> {
  const deviceName = `device-${new URLSearchParams(location.search).get('device') ?? '1'}`;
  const [platform, serverAddress] = await Promise.all([
    createPreviewPlatform(deviceName),
    fetch('/server-address').then(response => response.text()),
    ...[...document.fonts].map(font => font.load()),
  ]);
  enableWheelGestures();
  suppressBrowserGestures();
  preserveFocusOnPress();
  createRoot(document.getElementById('root') ?? document.body).render(
    <App platform={platform} initialServerAddress={serverAddress} />,
  );
}

startPreview().catch(reportError);
