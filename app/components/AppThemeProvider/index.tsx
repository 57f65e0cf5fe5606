import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/config';
import { useServices } from '@/services';
import { selectAppearance, useAppSelector } from '@/store';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => services.setNativeAppearance(appearance), [services, appearance]);

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
