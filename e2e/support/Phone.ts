import type { Point } from '@inkhall/core/geometry/types';
import type { User } from '@inkhall/core/protocol/accounts';
import type { BrowserContext, CDPSession, Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createI18n } from '../../src/i18n/createI18n';
import { resolveLanguage } from '../../src/i18n/languages';
import { createLogger } from '../../src/shared/logging/logger';
import { Touchscreen } from './Touchscreen';

/** The preview in one browser context, driven as a user drives a phone. */
export class Phone {
  readonly touchscreen: Touchscreen;
  /** Console warnings, console errors and uncaught exceptions. */
  readonly consoleProblems: string[] = [];

  private constructor(
    readonly page: Page,
    readonly devtools: CDPSession,
    /** Translates into the language of the browser context. */
    readonly t: i18n['t'],
  ) {
    this.touchscreen = new Touchscreen(devtools);
    page.on('pageerror', error => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium itself logs each request that fails in airplane mode.
      if (['warning', 'error'].includes(message.type()) && !message.text().includes('net::ERR_')) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  static async openApp(context: BrowserContext, previewUrl: string): Promise<Phone> {
    const page = await context.newPage();
    const language = resolveLanguage('system', [await page.evaluate<string>('navigator.language')]);
    const phone = new Phone(
      page,
      await context.newCDPSession(page),
      createI18n(language, createLogger()).t,
    );
    await page.goto(previewUrl);
    return phone;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  /** Matches only visible text, because screens lower in the stack stay in the DOM. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Matches one line of an item's text, in the first tile that draws it. */
  getCanvasText(line: string | RegExp): Locator {
    return this.page.getByTestId('canvas').getByText(line, { exact: true }).first();
  }

  async getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = await locator.evaluate(element =>
      element.getBoundingClientRect(),
    );
    return { x: x + width / 2, y: y + height / 2 };
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).tap();
  }

  /** Connects to the address that the preview fills in, signs in and waits for Projects. */
  async signIn(user: Pick<User, 'email'>): Promise<void> {
    await this.tapButton(this.t('connection:setup.connect'));
    await this.getField(this.t('auth:signIn.emailLabel')).fill(user.email);
    await this.getField(this.t('auth:signIn.passwordLabel')).fill(TEST_PASSWORD);
    await this.tapButton(this.t('auth:signIn.submit'));
    await this.page.getByRole('tablist').waitFor();
  }

  /** Opens the project from the list and waits until it is synced. */
  async openProject(name: string): Promise<void> {
    await this.getText(name).tap();
    await this.waitUntilSynced();
  }

  waitUntilSynced(): Promise<void> {
    return this.getText(this.t('sync:status.synced')).waitFor();
  }

  setAirplaneMode(isEnabled: boolean): Promise<void> {
    return this.page.context().setOffline(isEnabled);
  }

  /** Ends the process and starts it again with the same storage. Needs airplane mode off. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }
}
