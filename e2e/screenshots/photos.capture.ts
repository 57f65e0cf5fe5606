import { expect } from '@playwright/test';

import { getButton, getHeading, openProduct } from '../support/actions';
import { addPhoto, choosePhoto, getDemoImagePath, runPhotoAction } from '../support/photoActions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('photo-source-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await getButton(page, 'Add photo').click();
});

captureDemoScreen('photo-actions-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await getButton(page, 'Photo 2 of 2').click();
});

captureDemoScreen('photo-crop', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await choosePhoto(page, getDemoImagePath('cashews'));
  await expect(getHeading(page, 'Crop photo')).toBeVisible();
  await getButton(page, 'Zoom in').click();
});

captureDemoScreen('photo-viewer', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await runPhotoAction(page, 1, 'View full screen');
});

captureDemoScreen('photo-upload-failed', async (page) => {
  await page.route('**/products/*/images', (route) => route.abort());
  await openProduct(page, 'Roasted Almonds');
  await addPhoto(page, getDemoImagePath('cashews'));
  await getButton(page, 'Save product').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
});
