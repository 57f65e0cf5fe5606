import type {
  Connectivity,
  KeyValueStorage,
  LinkService,
  Services,
  SharingService,
} from '@/services';

import { createFakeConnectivity, createFakeServices } from '../fakes';
import { browserPhotos } from './browserPhotos';

function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  };
}

function createBrowserConnectivity(): Connectivity {
  const connectivity = createFakeConnectivity();
  window.addEventListener('online', () => connectivity.setConnected(true));
  window.addEventListener('offline', () => connectivity.setConnected(false));
  return connectivity;
}

const browserLinks: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert("On a phone, this opens Anjeer's page in the system settings.");
  },
};

const browserSharing: SharingService = {
  shareText: async (text) => window.alert(text),
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

/** The in-memory fakes, except where state must survive a reload or follow the browser. */
export function createBrowserServices(): Services {
  return {
    ...createFakeServices(),
    serverUrl: `${window.location.origin}/api`,
    secureStorage: createBrowserStorage('keychain'),
    keyValueStorage: createBrowserStorage('storage'),
    connectivity: createBrowserConnectivity(),
    links: browserLinks,
    photos: browserPhotos,
    sharing: browserSharing,
  };
}
