import type { Page } from '@playwright/test';

/** On a phone, presses `button`, then chooses these files, given by name, from the library. */
export async function choosePictures(
  page: Page,
  button: string,
  files: Record<string, Buffer>,
): Promise<void> {
  await page.getByRole('button', { name: button }).click();
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  const chosen = Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  await (await opening).setFiles(chosen);
}
