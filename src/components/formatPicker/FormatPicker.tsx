import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CaptureFormat, FormatLens } from '@/capture/captureFormat';
import { getOrientation } from '@/capture/orientation';
import { omitAppliedChanges, resolveSettings } from '@/capture/resolveSettings';
import { Sheet } from '@/components/ui/Sheet';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { ORIENTATION_LABELS } from '@/text/labels';
import { spacing } from '@/theme';

import { FormatRow } from './FormatRow';

const TITLES: Record<FormatLens, string> = {
  wide: 'Format',
  both: 'Dual lens format',
  front: 'Front camera format',
};

export function FormatPicker({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { settingsStore, setupStore } = useStores();
  const haptics = useHaptics();
  const { device, setup, deviceOrientation } = useStore(setupStore);
  const savedSettings = useStore(settingsStore);
  if (!device || !setup) return null;

  function selectFormat(format: CaptureFormat) {
    haptics.playFeedback('selection');
    setupStore.selectFormat(format);
    onClose();
  }

  const orientation = getOrientation(deviceOrientation);
  const orientationText = ORIENTATION_LABELS[orientation].toLowerCase();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={TITLES[setup.format.lens]}
      subtitle={`The real size of each file. Your phone is ${orientationText}.`}
    >
      <View role="radiogroup" aria-label="Formats" style={styles.list}>
        {device.catalog[setup.format.lens].map((format) => (
          <FormatRow
            key={format.id}
            setup={omitAppliedChanges(
              resolveSettings(savedSettings, format, device.caps),
              setup.settings,
            )}
            currentOrientation={orientation}
            isSelected={format.id === setup.format.id}
            onSelect={() => selectFormat(format)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
