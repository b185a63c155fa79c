import { Solway_700Bold } from '@expo-google-fonts/solway/700Bold';
import { Solway_800ExtraBold } from '@expo-google-fonts/solway/800ExtraBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { useValue } from '@legendapp/state/react';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '@/hooks/use-services';
import { useColors, useColorSchemeName } from '@/hooks/use-theme';
import { clearSnapshot } from '@/state/extensions';
import { preferences$ } from '@/state/preferences';
import { session$ } from '@/state/session';
import { startDayRollover } from '@/state/today';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const isDark = useColorSchemeName() === 'dark';
  const { extensions, session, setColorScheme } = useServices();
  const theme = useValue(preferences$.theme);
  const sessionStatus = useValue(session$.status);
  const isSignedIn = sessionStatus === 'signedIn';
  const [hasFonts, fontError] = useFonts({
    Solway_700Bold,
    Solway_800ExtraBold,
    SpaceMono_700Bold,
  });
  const isReady = (hasFonts || fontError !== null) && sessionStatus !== 'loading';

  useEffect(() => void session.restore(), [session]);
  useEffect(() => startDayRollover(), []);
  useEffect(() => setColorScheme(theme === 'system' ? 'auto' : theme), [setColorScheme, theme]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  useEffect(() => {
    if (sessionStatus === 'signedOut') clearSnapshot(extensions);
  }, [extensions, sessionStatus]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  };

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
