import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        iconColor="danger"
        title="Something went wrong"
        message="Tallwide couldn’t show this screen. Your recordings are safe."
        action={{ label: 'Try again', icon: RotateCw, onPress: retry }}
      />
    </Screen>
  );
}
