import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IconButton, Row, Screen, Text } from '@/components';
import { darkTheme } from '@/config';

const FADE_IN = FadeIn.duration(150);

interface PhotoOverlayProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/**
 * A dark view over the whole app. It is not a native modal, because the iOS photo picker returns
 * while it is still closing, and no modal can be presented until it has.
 */
export function PhotoOverlay({
  title,
  footer,
  children,
  onClose,
}: PhotoOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  // A tapped notification opens its record, which the overlay must not cover.
  if (!isFocused) {
    return null;
  }
  return (
    <Portal theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        entering={FADE_IN}
        style={StyleSheet.absoluteFill}
      >
        <Screen
          header={
            <Row>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <Text role="heading" variant="title">
                {title}
              </Text>
            </Row>
          }
          footer={footer}
        >
          <View style={styles.content}>{children}</View>
        </Screen>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
