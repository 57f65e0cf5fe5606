export { createFakeConnectivity, type FakeConnectivity } from './connectivity';
export { SETTINGS_URL } from './links';
export { createFakePhotos } from './photos';
export { createFakePush } from './push';
export { createFakeServices, FAKE_COORDINATES, type FakeServices } from './services';
