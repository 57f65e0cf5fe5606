import type { PhotoService } from '@/services';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Both the camera and the library open the browser's file chooser. */
export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseImageFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    const uri = URL.createObjectURL(file);
    try {
      const { width, height } = await loadImage(uri);
      return { status: 'picked', photo: { uri, width, height } };
    } catch {
      return { status: 'unavailable' };
    }
  },

  async cropPhoto(uri, { x, y, size }, outputSize) {
    const image = await loadImage(uri);
    const canvas = new OffscreenCanvas(outputSize, outputSize);
    canvas.getContext('2d')?.drawImage(image, x, y, size, size, 0, 0, outputSize, outputSize);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },

  async createUploadPart(uri) {
    const response = await fetch(uri);
    return response.blob();
  },
};
