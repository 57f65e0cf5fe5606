import path from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { DEMO_IMAGE_DIRECTORY } from '../../dev/demo/seedProducts';
import { getButton, getHeading } from './actions';

type PhotoFile = Parameters<FileChooser['setFiles']>[0];

export function getDemoImagePath(name: string): string {
  return path.join(DEMO_IMAGE_DIRECTORY, `${name}.jpg`);
}

/** Picks `file` in the open product editor, which leads to the crop view. */
export async function choosePhoto(page: Page, file: PhotoFile): Promise<void> {
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(file);
}

export async function acceptCrop(page: Page): Promise<void> {
  await getButton(page, 'Use photo').click();
  await expect(getHeading(page, 'Crop photo')).toBeHidden();
}

export async function addPhoto(page: Page, file: PhotoFile): Promise<void> {
  await choosePhoto(page, file);
  await acceptCrop(page);
}

export async function runPhotoAction(page: Page, position: number, action: string): Promise<void> {
  await getButton(page, new RegExp(`^Photo ${position} of`)).click();
  await getButton(page, action).click();
  await expect(getButton(page, action)).toBeHidden();
}
