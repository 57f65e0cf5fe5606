import { useEffect } from 'react';

import { useServices } from '@/services';

import { useOpenNotice } from './useOpenNotice';

/** Opens the record of a tapped system notification. Mount it once navigation is ready. */
export function NotificationTapHandler(): null {
  const { push } = useServices();
  const openNotice = useOpenNotice();

  useEffect(() => push.onMessage(openNotice), [push, openNotice]);

  return null;
}
