import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createNavigationTheme, useAppTheme } from '@/config';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
