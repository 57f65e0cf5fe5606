import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoService, PickPhotoResult } from '../types';

const JPEG_QUALITY = 0.9;

// The size limit bounds the memory that cropping a 50-megapixel photo would take.
const PICKER_OPTIONS: OptionsCommon = { mediaType: 'photo', maxWidth: 4096, maxHeight: 4096 };

function convertResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PickPhotoResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  // Android reports a file that it cannot decode as -1 pixels wide and high.
  const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
  if (uri && width > 0 && height > 0) {
    return { status: 'picked', photo: { uri, width, height } };
  }
  return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
}

async function takePhoto(): Promise<PickPhotoResult> {
  // On iOS the picker reports no denial; it opens a black viewfinder. On Android it starts the
  // system's camera app, which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== 'granted') {
      return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
    }
  }
  return convertResponse(await launchCamera(PICKER_OPTIONS));
}

async function chooseLibraryPhoto(): Promise<PickPhotoResult> {
  return convertResponse(await launchImageLibrary(PICKER_OPTIONS));
}

export const photos: PhotoService = {
  pickPhoto: (source) => (source === 'camera' ? takePhoto() : chooseLibraryPhoto()),

  async cropPhoto(uri, { x, y, size }, outputSize) {
    // Android may decode at half scale and then rounds the offset and the size up separately, so
    // an odd size at the photo's edge would overrun the bitmap.
    const evenSize = size - (size % 2);
    const result = await ImageEditor.cropImage(uri, {
      offset: { x, y },
      size: { width: evenSize, height: evenSize },
      displaySize: { width: outputSize, height: outputSize },
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    return result.uri;
  },

  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
