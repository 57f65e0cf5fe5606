import type { SharingService } from '@/services';

export interface FakeSharing extends SharingService {
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
