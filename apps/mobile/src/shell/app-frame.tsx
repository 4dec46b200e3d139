import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useLanguage } from '../i18n/index.ts';
import { dressHost } from '../platform/host.ts';
import { type AppRole, ThemeProvider, themeSetting, useTheme } from '../ui/index.ts';

function Dressed({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const choice = themeSetting.useValue();
  const language = useLanguage();
  useEffect(() => dressHost({ choice, language, ground: colors.ground }), [choice, language, colors]);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationTheme value={{ ...base, colors: { ...base.colors, background: colors.ground } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.ground }}>
        {children}
      </KeyboardAvoidingView>
    </NavigationTheme>
  );
}

/** What every screen needs even when the phone's store can't be opened: the theme, and room for the keyboard. */
export function AppFrame({ app, children }: { app: AppRole; children: ReactNode }): ReactElement {
  return (
    <ThemeProvider app={app}>
      <Dressed>{children}</Dressed>
    </ThemeProvider>
  );
}
