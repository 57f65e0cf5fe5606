import type { LocalNotice, NoticeReference, NotificationPermission, PushService } from '@/services';

export interface FakePush extends PushService {
  /** The notifications now in the system's tray, oldest first. */
  shownNotices: LocalNotice[];
  /** Before the app has subscribed, this acts as the tap that launches it. */
  tapNotice: (notice: NoticeReference) => void;
}

/** The permission prompt appears only while the permission is undetermined, and is accepted. */
export function createFakePush(initialPermission: NotificationPermission = 'granted'): FakePush {
  const shownNotices: LocalNotice[] = [];
  const pendingTaps: NoticeReference[] = [];
  let permission = initialPermission;
  let handleTap: ((notice: NoticeReference) => void) | undefined;

  return {
    shownNotices,
    tapNotice(notice) {
      if (handleTap) {
        handleTap(notice);
      } else {
        pendingTaps.push(notice);
      }
    },
    register: () => Promise.resolve(),
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
      return permission;
    },
    async showLocal(notice) {
      if (permission === 'granted') {
        shownNotices.push(notice);
      }
    },
    onMessage(handler) {
      handleTap = handler;
      pendingTaps.splice(0).forEach((notice) => handler(notice));
      return () => {
        handleTap = undefined;
      };
    },
    async clearAll() {
      shownNotices.length = 0;
    },
  };
}
