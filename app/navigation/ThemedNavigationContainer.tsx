import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createNavigationTheme, useAppTheme } from '@/config';

interface ThemedNavigationContainerProps {
  children: ReactNode;
  onReady?: () => void;
}

export function ThemedNavigationContainer(props: ThemedNavigationContainerProps): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme} {...props} />;
}
