import { screen, waitFor } from '@testing-library/react-native';

import type { PhotoService } from '@/services';

import { createFakePhotos, SETTINGS_URL } from '../../../../dev/fakes';
import {
  buildProduct,
  fillFields,
  pressButton,
  renderApp,
  renderProductEditor,
} from '../../../../dev/testing';

const UPLOAD_ROUTE = 'POST /products/:id/images';
const [URL_A, URL_B, URL_C] = ['/images/a.jpg', '/images/b.jpg', '/images/c.jpg'];
const FIVE_URLS = [URL_A, URL_B, URL_C, '/images/d.jpg', '/images/e.jpg'];

async function renderEditor(imageUrls: string[] = [], photoOverrides?: Partial<PhotoService>) {
  const app = await renderProductEditor({
    products: [buildProduct({ imageUrls })],
    services: { photos: createFakePhotos(photoOverrides) },
  });
  return { ...app, storedProduct: app.server.state.products[0] };
}

async function choosePhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

async function addPhoto() {
  await choosePhoto();
  await pressButton('Use photo');
}

async function runPhotoAction(position: number, action: string) {
  await pressButton(new RegExp(`^Photo ${position} of`));
  await pressButton(action);
  await waitFor(() => expect(screen.queryByText(action)).not.toBeOnTheScreen());
}

async function saveProduct() {
  await pressButton('Save product');
  await screen.findByText('Roasted Almonds saved');
}

describe('adding', () => {
  it('crops the centre square to 1200 px by default', async () => {
    const cropPhoto = jest.fn().mockResolvedValue('file:///cropped.jpg');
    await renderEditor([], { cropPhoto });

    await addPhoto();

    const expectedRegion = { x: 500, y: 0, size: 3000 };
    expect(cropPhoto).toHaveBeenCalledWith('file:///photo.jpg', expectedRegion, 1200);
  });

  it('keeps the crop view open when cropping fails', async () => {
    await renderEditor([], { cropPhoto: () => Promise.reject(new Error('out of memory')) });

    await addPhoto();

    expect(await screen.findByText(/This photo couldn’t be cropped/)).toBeOnTheScreen();
  });

  it.each([
    ['Take a photo', /Camera access is off/],
    ['Choose from library', /Photo access is off/],
  ])('links to Settings when "%s" is denied', async (sourceLabel, expectedMessage) => {
    const { services } = await renderEditor([], { pickPhoto: async () => ({ status: 'denied' }) });
    await pressButton('Add photo');
    await pressButton(sourceLabel);
    await screen.findByText(expectedMessage);

    await pressButton('Settings');

    expect(services.links.openedUrls).toEqual([SETTINGS_URL]);
  });

  it('reports a photo that cannot be opened', async () => {
    await renderEditor([], { pickPhoto: async () => ({ status: 'unavailable' }) });

    await choosePhoto();

    expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
  });

  it('offers no sixth photo', async () => {
    await renderEditor(FIVE_URLS);

    await screen.findByRole('button', { name: 'Photo 5 of 5' });
    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  it('asks before discarding an unsaved photo', async () => {
    await renderEditor();
    await addPhoto();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it.each([
    [3, 'Make it the cover', [URL_C, URL_A, URL_B]],
    [3, 'Move left', [URL_A, URL_C, URL_B]],
    [1, 'Move right', [URL_B, URL_A, URL_C]],
    [2, 'Remove photo', [URL_A, URL_C]],
  ])('stores the order after photo %d gets "%s"', async (position, action, expectedUrls) => {
    const { storedProduct } = await renderEditor([URL_A, URL_B, URL_C]);

    await runPhotoAction(position, action);
    await saveProduct();

    expect(storedProduct.imageUrls).toEqual(expectedUrls);
  });

  it('deletes before it uploads, so that a replacement fits under the limit', async () => {
    const { server, storedProduct } = await renderEditor(FIVE_URLS);
    await runPhotoAction(1, 'Remove photo');
    await addPhoto();
    server.faults.delayRequests(UPLOAD_ROUTE);

    await pressButton('Save product');

    await waitFor(() => expect(storedProduct.imageUrls).toEqual(FIVE_URLS.slice(1)));
  });

  it('keeps a photo that another phone added meanwhile', async () => {
    const { storedProduct } = await renderEditor([URL_A, URL_B]);
    await runPhotoAction(2, 'Make it the cover');

    storedProduct.imageUrls.push(URL_C);
    await saveProduct();

    expect(storedProduct.imageUrls).toEqual([URL_B, URL_A, URL_C]);
  });

  it('marks only the new photos as uploading', async () => {
    const { server } = await renderEditor([URL_A]);
    await addPhoto();
    await addPhoto();
    server.faults.delayRequests(UPLOAD_ROUTE);

    await pressButton('Save product');

    expect(await screen.findAllByLabelText('Uploading photo')).toHaveLength(2);
  });

  it('creates one product when a failed upload is retried', async () => {
    const { server } = await renderApp({
      setUpFaults: (faults) => faults.failRequests(UPLOAD_ROUTE),
    });
    await pressButton('Add product');
    await fillFields({
      Name: 'Figs',
      'Pack size': '250',
      'Price per pack': '570',
      'Stock in packs': '9',
    });
    await addPhoto();
    await pressButton('Save product');
    await screen.findByText('1 photo isn’t uploaded yet');

    server.faults.clear();
    await pressButton('Retry');

    await screen.findByText('Figs saved');
    expect(server.state.products).toMatchObject([{ imageUrls: [expect.any(String)] }]);
  });

  it('finishes a save that failed after its upload', async () => {
    const { server, storedProduct } = await renderEditor([URL_A]);
    await addPhoto();
    await runPhotoAction(2, 'Make it the cover');
    server.faults.failRequests('PUT /products/:id/images');
    await pressButton('Save product');
    await screen.findByText('Something went wrong');

    server.faults.clear();
    await saveProduct();

    expect(storedProduct.imageUrls).toEqual([expect.any(String), URL_A]);
  });
});
