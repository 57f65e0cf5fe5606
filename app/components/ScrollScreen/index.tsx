import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { QueryState } from '@/api';
import { sizes, spacing } from '@/config';

import { Screen, type ScreenProps } from '../Screen';
import { useContentStyle } from '../Screen/useContentStyle';
import { useRefreshControl } from '../Screen/useRefreshControl';

// Room between the focused field and the keyboard for the field's error and the main button.
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.md + sizes.field;

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. */
  query?: QueryState;
  gap?: keyof typeof spacing;
}

export function ScrollScreen({
  query,
  gap = 'sm',
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const contentStyle = useContentStyle(Boolean(screenProps.footer));
  const refreshControl = useRefreshControl(query);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, { gap: spacing[gap] }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
