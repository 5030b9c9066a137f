import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useServices } from '../services/ServicesContext';
import { selectCurrentUser } from '../store/currentUser';
import { useAppSelector } from '../store/hooks';
import { darkTheme, lightTheme } from './themes';

export default function UserThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useServices();
  const preference = useAppSelector(state => selectCurrentUser(state)?.theme ?? 'system');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => {
    appearance.setTheme(preference);
  }, [appearance, preference]);

  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
