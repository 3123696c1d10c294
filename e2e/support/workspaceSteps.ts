import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

export async function chooseMenuAction(phone: Phone, name: string): Promise<void> {
  await phone.tapButton(phone.t('workspace:menu.open'));
  await phone.tapButton(name);
}

/** Taps `buttonNames` in the Export sheet, and returns the file that reaches the share sheet. */
export async function exportFile(
  phone: Phone,
  ...buttonNames: string[]
): Promise<{ fileName: string; content: Buffer }> {
  const pendingDownload = phone.page.waitForEvent('download');
  await chooseMenuAction(phone, phone.t('workspace:export.title'));
  for (const name of buttonNames) {
    await phone.tapButton(name);
  }
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
