import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 400;

const IsLockedContext = createContext(false);
const LockButtonsContext = createContext<() => void>(() => undefined);

function useTimedLock(isInitiallyLocked: boolean): [isLocked: boolean, lock: () => void] {
  // A new object restarts the timer, also while the lock is already held.
  const [lock, setLock] = useState({ isLocked: isInitiallyLocked });

  useEffect(() => {
    if (!lock.isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => setLock({ isLocked: false }), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [lock]);

  return [lock.isLocked, useCallback(() => setLock({ isLocked: true }), [])];
}

/**
 * A tap often brings another button under the finger: Confirm becomes Dispatch, or a sheet slides
 * in. Locking all buttons briefly keeps the second half of a double tap from pressing it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isLocked, lockButtons] = useTimedLock(false);

  return (
    <LockButtonsContext value={lockButtons}>
      <IsLockedContext value={isLocked}>{children}</IsLockedContext>
    </LockButtonsContext>
  );
}

export function useLockButtons(): () => void {
  return useContext(LockButtonsContext);
}

function TapBlocker(): ReactElement {
  return <Pressable accessible={false} style={StyleSheet.absoluteFill} />;
}

/** Covers its parent while buttons are locked. */
export function ButtonLock(): ReactElement | null {
  return useContext(IsLockedContext) ? <TapBlocker /> : null;
}

/** Covers its parent for the double-tap window after it mounts. */
export function MountLock(): ReactElement | null {
  const [isLocked] = useTimedLock(true);
  return isLocked ? <TapBlocker /> : null;
}
