import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/hooks/useStores';

export function LoadFailure() {
  const { takeListStore } = useStores();
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="danger"
      title="Couldn’t load your takes"
      message="Your files haven’t been touched."
      action={{ label: 'Try again', icon: RotateCw, onPress: () => takeListStore.loadTakes() }}
    />
  );
}
