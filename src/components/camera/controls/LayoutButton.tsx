import Columns2 from 'lucide-react-native/icons/columns-2';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';

export function LayoutButton() {
  const { preferenceStore } = useStores();
  const haptics = useHaptics();
  const isStacked = useStore(preferenceStore, (state) => state.previewLayout === 'stacked');

  function switchLayout() {
    haptics.playFeedback('selection');
    preferenceStore.updateState({ previewLayout: isStacked ? 'sideBySide' : 'stacked' });
  }

  return (
    <IconButton
      icon={isStacked ? Columns2 : Rows2}
      label="Switch layout"
      accessibilityValue={{ text: isStacked ? 'Stacked' : 'Side by side' }}
      onPress={switchLayout}
    />
  );
}
