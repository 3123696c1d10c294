import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

export function getProjectRow({ page }: Phone, projectName: string): Locator {
  return page.getByRole('button', { name: `${projectName}, ` }).filter({ visible: true });
}

export function getDialogButton({ page }: Phone, name: string): Locator {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true });
}

export function selectOption({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).tap();
}

/** Holds a finger on the project's row until its menu opens. */
export async function openProjectMenu(phone: Phone, projectName: string): Promise<void> {
  const row = getProjectRow(phone, projectName);
  await row.tap({ trial: true });
  await phone.touchscreen.pressFingers([await phone.getCenter(row)]);
  await phone.page.getByRole('heading', { name: projectName }).waitFor();
  await phone.touchscreen.releaseFingers();
}

export function openNewProjectSheet(phone: Phone): Promise<void> {
  return phone.getButton(phone.t('projects:create.title')).first().tap();
}
