import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCaptureSetup, useIsDualLensUnsupported, useIsTakeActive } from '@/hooks/useCameraState';
import { useStores } from '@/hooks/useStores';
import { MODE_LABELS } from '@/text/labels';

export function ModeSwitch({ isAbbreviated }: { isAbbreviated: boolean }) {
  const { setupStore } = useStores();
  const setup = useCaptureSetup();
  const isTakeActive = useIsTakeActive();
  const isUnsupported = useIsDualLensUnsupported();
  if (!setup) return null;

  const note = isAbbreviated ? 'Not supported' : 'Not supported on this device';
  return (
    <SegmentedControl
      label="Lens mode"
      options={[
        {
          value: 'dual',
          label: MODE_LABELS.dual,
          disabledReason: isUnsupported ? note : undefined,
        },
        { value: 'single', label: MODE_LABELS.single },
      ]}
      value={setup.settings.lastMode}
      onChange={setupStore.selectMode}
      disabled={isTakeActive}
    />
  );
}
