import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text, useAnnouncement } from '@/components';
import { radii, sizes, spacing, typography } from '@/config';
import { hideToast, useAppDispatch, useAppSelector } from '@/store';

import { useOpenNotice } from './useOpenNotice';

const MESSAGE_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 6_000;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openNotice = useOpenNotice();
  const { current: toast, sequenceNumber } = useAppSelector((state) => state.toast);
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }

  const { message, notice } = toast;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      elevation={0}
      duration={notice ? NOTICE_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dispatch(hideToast())}
      action={
        notice && {
          label: t('common.open'),
          labelStyle: typography.bodyBold,
          onPress: () => openNotice(notice),
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text color="background" numberOfLines={3}>
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears both the tab bar and a screen's footer.
  wrapper: { bottom: sizes.button + 2 * spacing.md },
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.lg },
});
