import { runMain, waitForShutdownSignal } from '@inkhall/server/startup/lifecycle';
import { readFileSync } from 'node:fs';
import { BUNDLE_URL, startBundler } from './preview/host/bundler';
import { startPreviewServer } from './preview/host/startPreviewServer';
import { readDevelopmentOptions } from './server/developmentOptions';
import { startStandInServer } from './server/startStandInServer';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './server/testAccounts';

const { PREVIEW_PORT = '8080', NODE_EXTRA_CA_CERTS } = process.env;

runMain(async () => {
  const server = await startStandInServer(readDevelopmentOptions());
  const bundler = await startBundler();
  const extraCertificatePems = NODE_EXTRA_CA_CERTS
    ? [readFileSync(NODE_EXTRA_CA_CERTS, 'utf8')]
    : [];
  const preview = await startPreviewServer({
    port: Number(PREVIEW_PORT),
    serverAddress: server.baseUrl,
    caCertificatePems: [server.caCertificatePem, ...extraCertificatePems],
    handleBundleRequest: bundler.handleBundleRequest,
  });

  console.log('Bundling the app. The first run takes about a minute.\n');
  const bundleResponse = await fetch(preview.url + BUNDLE_URL);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) {
    console.error(JSON.parse(bundleText).message);
  }

  const emails = Object.values(TEST_ACCOUNTS).map(account => account.email);
  console.log(`Preview         ${preview.url}`);
  console.log(`Second phone    ${preview.url}/?device=2`);
  console.log(`Server address  ${server.baseUrl}`);
  console.log(`Test logins     ${emails.join(', ')}`);
  console.log(`Password        ${TEST_PASSWORD}`);

  await waitForShutdownSignal();
  await Promise.all([preview.close(), bundler.close(), server.close()]);
});
