import type { SharingService, TextFile } from '@/services';

export interface FakeSharing extends SharingService {
  sharedTexts: string[];
  sharedFiles: TextFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: TextFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
