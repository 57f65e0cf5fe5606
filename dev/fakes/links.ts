import type { LinkService } from '@/services';

export const SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends LinkService {
  /** Every opened URL in order; `openSettings` records `SETTINGS_URL`. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSettings: () => openUrl(SETTINGS_URL) };
}
