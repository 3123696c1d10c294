import type { User } from '@inkhall/core/protocol/accounts';
import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import { createBundleFileHandler } from '../../dev/preview/host/bundleFile';
import { startPreviewServer } from '../../dev/preview/host/startPreviewServer';
import {
  startStandInServer,
  type StandInOptions,
  type StandInServer,
} from '../../dev/server/startStandInServer';
import { Phone } from './Phone';

interface Fixtures {
  serverOptions: StandInOptions;
  /** A stand-in that only this test uses. */
  server: StandInServer;
  /** Starts a freshly installed app, signed in when `user` is given. */
  openPhone: (user?: User, contextOptions?: BrowserContextOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provideFixture) {
    const server = await startStandInServer(serverOptions);
    await provideFixture(server);
    await server.close();
  },

  async openPhone({ browser, server }, provideFixture) {
    const preview = await startPreviewServer({
      serverAddress: server.baseUrl,
      caCertificatePems: [server.caCertificatePem],
      handleBundleRequest: createBundleFileHandler(String(process.env.PREVIEW_BUNDLE_PATH)),
    });
    const phones: Phone[] = [];

    await provideFixture(async (user, contextOptions) => {
      const phone = await Phone.openApp(await browser.newContext(contextOptions), preview.url);
      phones.push(phone);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });

    const consoleProblems = phones.flatMap(phone => phone.consoleProblems);
    await Promise.all(phones.map(phone => phone.page.context().close()));
    await preview.close();
    expect(consoleProblems).toEqual([]);
  },
});
