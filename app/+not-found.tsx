import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        title="Nothing here"
        message="That link doesn’t lead anywhere in Tallwide."
        action={{ label: 'Open Camera', icon: Video, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
