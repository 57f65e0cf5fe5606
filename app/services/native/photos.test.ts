import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photos } from './photos';

jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const PHOTO = { uri: 'file:///photo.jpg', width: 4000, height: 3000 };

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ assets: [PHOTO] }, { status: 'picked', photo: PHOTO }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'unavailable' }],
  [{ assets: [] }, { status: 'unavailable' }],
  [{ assets: [{ ...PHOTO, width: -1, height: -1 }] }, { status: 'unavailable' }],
])('maps the picker response %j to %j', async (response, expectedResult) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await photos.pickPhoto('library')).toEqual(expectedResult);
});

it.each([
  ['ios', 'granted', 'picked'],
  ['ios', 'blocked', 'denied'],
  ['ios', 'unavailable', 'unavailable'],
  ['android', 'blocked', 'picked'],
] as const)('on %s, maps the camera permission %s to %s', async (os, permission, status) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(request).mockResolvedValue(permission);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [PHOTO] });

  expect(await photos.pickPhoto('camera')).toMatchObject({ status });
});

it('rounds an odd crop size down', async () => {
  jest.mocked(ImageEditor.cropImage).mockResolvedValue({ uri: 'file:///cropped.jpg' });

  await photos.cropPhoto(PHOTO.uri, { x: 1001, y: 1, size: 2999 }, 1200);

  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    PHOTO.uri,
    expect.objectContaining({ size: { width: 2998, height: 2998 } }),
  );
});
