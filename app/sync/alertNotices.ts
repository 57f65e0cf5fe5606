import { describeNotice, type Notice, type Shop } from '@/api';
import {
  type AppThunk,
  type Formatter,
  isAppActive,
  markNoticesSeen,
  selectSeenNoticeIds,
  showToast,
} from '@/store';
import { joinCaption } from '@/utils/text';

/**
 * Alerts once for each unread notice, however often it arrives by socket or list: with a toast in
 * the foreground, and a system notification in the background. `notices` are newest first.
 */
export function alertNotices(notices: Notice[], shop: Shop, formatter: Formatter): AppThunk {
  return (dispatch, getState, { services }) => {
    const seenIds = selectSeenNoticeIds(getState());
    dispatch(markNoticesSeen(notices.map((notice) => notice.id)));

    const newNotices = notices.filter(
      ({ id, type, read }) => !read && shop.notificationPrefs[type] && !seenIds.includes(id),
    );
    for (const notice of newNotices.reverse()) {
      const { id, type, refId } = notice;
      const { title, body } = describeNotice(notice, formatter);
      if (isAppActive()) {
        dispatch(showToast({ message: joinCaption(title, body), notice: { id, type, refId } }));
      } else {
        void services.push.showLocal({ id, type, refId, title, body });
      }
    }
  };
}
