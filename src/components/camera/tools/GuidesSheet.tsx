import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SAFE_ZONES, type SafeZone } from '@/capture/preferences';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStores } from '@/hooks/useStores';
import { SAFE_ZONE_LABELS } from '@/text/labels';
import { spacing } from '@/theme';

const SAFE_ZONE_OPTIONS: SegmentOption<SafeZone | 'off'>[] = [
  { value: 'off', label: 'Off' },
  ...SAFE_ZONES.map((value) => ({ value, label: SAFE_ZONE_LABELS[value] })),
];

export function GuidesSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { preferenceStore } = useStores();
  const { thirdsEnabled, levelEnabled, safeZone } = useStore(preferenceStore);
  const { updateState } = preferenceStore;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Guides"
      subtitle="Only you see them. They never appear in your files."
    >
      <RowGroup isRaised>
        <SwitchRow
          title="Thirds"
          description="A grid on both frames"
          value={thirdsEnabled}
          onChange={(value) => updateState({ thirdsEnabled: value })}
        />
        <SwitchRow
          title="Level"
          description="Turns yellow when the horizon is straight"
          value={levelEnabled}
          onChange={(value) => updateState({ levelEnabled: value })}
        />
        <View>
          <Row
            title="Safe zone"
            description="Roughly what each app’s buttons and captions leave clear on the vertical frame"
          />
          <SegmentedControl
            label="Safe zone"
            options={SAFE_ZONE_OPTIONS}
            value={safeZone ?? 'off'}
            onChange={(value) => updateState({ safeZone: value === 'off' ? null : value })}
            isStretched
            style={styles.safeZones}
          />
        </View>
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  safeZones: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
