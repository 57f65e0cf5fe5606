import type { Page } from '@playwright/test';

import type { ApiClient } from '../dev/backend/apiClient';
import { fillFields, getButton, getHeading, openProduct, openTab, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStripedPhoto, inspectStoredImage } from './support/images';
import {
  acceptCrop,
  addPhoto,
  choosePhoto,
  getDemoImagePath,
  runPhotoAction,
} from './support/photoActions';

const CENTER = { x: 195, y: 400 };

async function saveProduct(page: Page) {
  await getButton(page, 'Save product').click();
  await expect(getButton(page, 'Save product')).toBeHidden();
}

async function inspectStoredImages(api: ApiClient) {
  const { items } = await api.listProducts();
  return Promise.all(items[0].imageUrls.map(inspectStoredImage));
}

/** Moves one finger per path horizontally, between two offsets from the centre of the photo. */
async function moveFingers(page: Page, paths: { from: number; to: number }[]) {
  const stepCount = 20;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: CENTER.x + from + ((to - from) * step) / stepCount,
        y: CENTER.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('acceptance 2: a product with two images appears in Products', async ({ page, shop }) => {
  await signIn(page, shop.credentials);
  await getButton(page, 'Add product').click();

  await fillFields(page, {
    Name: 'Roasted Almonds',
    'Pack size': '500',
    'Price per pack': '1200.00',
    'Stock in packs': '10',
    'Low-stock alert at': '3',
  });
  await addPhoto(page, getDemoImagePath('almonds'));
  await addPhoto(page, getDemoImagePath('almonds-closeup'));
  await saveProduct(page);

  await openTab(page, 'Products');
  const row = getButton(page, /Roasted Almonds/);
  await expect(row).toHaveText(/₹1,200\.00.*10 in stock/);
  await expect(row.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await row.click();
  await expect(getButton(page, /^Photo \d of 2$/).locator('img[src*="/api/"]')).toHaveCount(2);
});

test.describe('in the editor of a saved product', () => {
  test.beforeEach(async ({ page, shop }) => {
    await shop.createProduct();
    await signIn(page, shop.credentials);
    await openProduct(page, 'Roasted Almonds');
  });

  test('an untouched crop stores the centre square at 1200 px', async ({ page, api }) => {
    await addPhoto(page, await createStripedPhoto(['red', 'green', 'blue']));
    await saveProduct(page);

    expect(await inspectStoredImages(api)).toEqual([
      { width: 1200, height: 1200, bands: Array(10).fill('green') },
    ]);
  });

  test('the stored image is the region dragged into the frame', async ({ page, api }) => {
    await choosePhoto(page, await createStripedPhoto(['red', 'blue']));
    await expect(getHeading(page, 'Crop photo')).toBeVisible();

    await moveFingers(page, [{ from: 150, to: -150 }]);
    await acceptCrop(page);
    await saveProduct(page);

    expect(await inspectStoredImages(api)).toMatchObject([{ bands: Array(10).fill('blue') }]);
  });

  test('pinching out stores a smaller region', async ({ page, api }) => {
    await choosePhoto(page, await createStripedPhoto(['green'], { size: 1000 }));
    await expect(getHeading(page, 'Crop photo')).toBeVisible();

    await moveFingers(page, [
      { from: -40, to: -150 },
      { from: 40, to: 150 },
    ]);
    await acceptCrop(page);
    await saveProduct(page);

    const [image] = await inspectStoredImages(api);
    expect(image.width).toBeLessThan(500);
  });

  test('a photo taken sideways is stored upright', async ({ page, api }) => {
    await addPhoto(page, await createStripedPhoto(['red', 'blue'], { isSideways: true }));
    await saveProduct(page);

    const [image] = await inspectStoredImages(api);
    expect(image.bands).toEqual([...Array(5).fill('red'), ...Array(5).fill('blue')]);
  });

  test('removing B from A, B, C and making C the cover leaves C, A', async ({ page, api }) => {
    for (const color of ['red', 'green', 'blue'] as const) {
      await addPhoto(page, await createStripedPhoto([color], { size: 400 }));
    }
    await saveProduct(page);
    await openProduct(page, 'Roasted Almonds');

    await runPhotoAction(page, 2, 'Remove photo');
    await runPhotoAction(page, 2, 'Make it the cover');
    await saveProduct(page);

    const images = await inspectStoredImages(api);
    expect(images.map((image) => image.bands[0])).toEqual(['blue', 'red']);
  });

  test('a swipe in the viewer shows the next photo', async ({ page }) => {
    await addPhoto(page, getDemoImagePath('almonds'));
    await addPhoto(page, getDemoImagePath('almonds-closeup'));
    await runPhotoAction(page, 1, 'View full screen');
    await expect(getButton(page, 'Next photo')).toBeVisible();

    await moveFingers(page, [{ from: 150, to: -150 }]);

    await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  });
});
