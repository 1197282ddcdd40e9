import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CollectionSync } from '../features/collection/CollectionSync';
import { RouteCrashScreen } from '../features/fallback/CrashScreen';
import { FriendsSync } from '../features/friends/FriendsSync';
import { LaunchRedirect } from '../features/home/LaunchRedirect';
import { InviteSync } from '../features/invites/InviteSync';
import { useBackgroundMusic } from '../features/music/useBackgroundMusic';
import { ProgressSync } from '../features/progress/ProgressSync';
import { RankingsSync } from '../features/rankings/RankingsSync';
import { EntitlementsSync } from '../features/shop/EntitlementsSync';
import { MyGamesSync } from '../features/myGames/MyGamesSync';
import { colors, ToastHost, useAppFonts, useReducedMotion } from '../ui';

export { CrashScreen as ErrorBoundary } from '../features/fallback/CrashScreen';

export const unstable_settings = {
  // A screen opened by a deep link has Home beneath it.
  anchor: '(tabs)',
  screenErrorBoundary: RouteCrashScreen,
};

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export default function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const isMotionReduced = useReducedMotion();
  useBackgroundMusic();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        />
        <LaunchRedirect />
        <FriendsSync />
        <InviteSync />
        <ProgressSync />
        <EntitlementsSync />
        <CollectionSync />
        <RankingsSync />
        <MyGamesSync />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
