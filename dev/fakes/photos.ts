import type { LocalPhoto, PhotoService } from '@/services';

const FAKE_PHOTO: LocalPhoto = { uri: 'file:///photo.jpg', width: 4000, height: 3000 };

/** Handles no pixels: the uploaded file contains the cropped photo's URI. */
export function createFakePhotos(overrides: Partial<PhotoService> = {}): PhotoService {
  let cropCount = 0;
  return {
    pickPhoto: async () => ({ status: 'picked', photo: FAKE_PHOTO }),
    async cropPhoto() {
      cropCount += 1;
      return `file:///cropped-${cropCount}.jpg`;
    },
    createUploadPart: async (uri) => new Blob([uri]),
    ...overrides,
  };
}
