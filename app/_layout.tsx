import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { colors, fontSources } from '@/theme';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

export default function RootLayout() {
  const [areFontsLoaded] = useFonts(fontSources);
  if (!areFontsLoaded) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SheetProvider>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </SheetProvider>
    </GestureHandlerRootView>
  );
}
