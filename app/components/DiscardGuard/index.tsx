import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardGuard {
  /** The confirmation, for the screen to render. */
  discardSheet: ReactElement;
  /** Lets the screen close without asking, for use after a save. */
  allowRemoval: () => void;
}

/** Asks before a screen with unsaved changes closes, by any button or gesture. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const blockedActionRef = useRef<NavigationAction>(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      blockedActionRef.current = data.action;
      setIsAsking(true);
    }
  });

  function allowRemoval(): void {
    isRemovalAllowedRef.current = true;
  }

  function confirmDiscard(): void {
    allowRemoval();
    setIsAsking(false);
  }

  function resumeBlockedAction(): void {
    if (isRemovalAllowedRef.current && blockedActionRef.current) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  const discardSheet = (
    <ConfirmSheet
      isVisible={isAsking}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmAction={{
        label: t('discard.confirm'),
        variant: 'destructive',
        onPress: confirmDiscard,
      }}
      cancelLabel={t('discard.cancel')}
      onClose={() => setIsAsking(false)}
      onHidden={resumeBlockedAction}
    />
  );
  return { discardSheet, allowRemoval };
}
