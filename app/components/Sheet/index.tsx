import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/config';

import { MountLock } from '../DoubleTapGuard';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

const TRANSITION_MS = 200;

export interface SheetControlProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after the exit transition. iOS cannot present another modal before then. */
  onHidden?: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  caption?: string;
  /** A tap outside then only hides the keyboard, so that it cannot discard what was typed. */
  hasForm?: boolean;
  /** Mounted only while the sheet is on screen, so a form in it starts afresh each time. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  caption,
  hasForm,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const sheetStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={TRANSITION_MS}
      animationOutTiming={TRANSITION_MS}
      backdropTransitionInTiming={TRANSITION_MS}
      backdropTransitionOutTiming={TRANSITION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      useNativeDriver
      useNativeDriverForBackdrop
      deviceHeight={frame.height}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: insets.top + spacing.lg }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          accessible={false}
          onPress={hasForm ? Keyboard.dismiss : onClose}
          style={styles.fill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, sheetStyle]}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <Row style={styles.header}>
            <Column fill>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
        <MountLock />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetBodyProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** The scrolling content of a sheet, over its fixed actions. */
export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
