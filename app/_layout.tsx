import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { GuardedStack } from '@/components/shell/GuardedStack';
import { NoticeHost } from '@/components/shell/NoticeHost';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useLaunch } from '@/hooks/useLaunch';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout() {
  const { isReady } = useLaunch();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SheetProvider>
        <GuardedStack />
      </SheetProvider>
      <NoticeHost />
    </GestureHandlerRootView>
  );
}
