import type { Phone } from './Phone';

/** Taps Insert document and chooses a file, given as a path or as its name and content. */
export async function insertFile(
  phone: Phone,
  file: string | { name: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('editor:tools.insertDocument'));
  await (
    await fileChooser
  ).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' });
}

/** A new document is at the centre of the canvas, and so is the only item of a project that has just opened. */
export async function tapCanvasCenter(phone: Phone): Promise<void> {
  await phone.touchscreen.tapPoint(await phone.getCenter(phone.page.getByTestId('canvas')));
}
