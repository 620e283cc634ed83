import { useStore } from 'zustand';

import { getFileSizes } from '@/capture/captureFormat';
import { getOrientation } from '@/capture/orientation';
import { RowGroup } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/RadioRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useOrientationTracking } from '@/hooks/useOrientationTracking';
import { useStores } from '@/hooks/useStores';
import { explainMissingStabilization } from '@/text/formatLimitations';
import { formatSize } from '@/text/formatters';
import { STABILIZATION_LABELS } from '@/text/labels';

import type { FormatSectionProps } from './SectionProps';

export function StabilizationSection({ setup, catalog, disabled, onChange }: FormatSectionProps) {
  const { setupStore } = useStores();
  const orientation = useStore(setupStore, (state) => getOrientation(state.deviceOrientation));
  useOrientationTracking();

  return (
    <Section label="Stabilization" note={explainMissingStabilization(setup, catalog)}>
      <RowGroup role="radiogroup" aria-label="Stabilization">
        {setup.options.stabilizationModes.map(({ mode, cropPct }) => {
          const { vertical, horizontal } = getFileSizes(setup.format, orientation, mode);
          return (
            <RadioRow
              key={mode}
              title={STABILIZATION_LABELS[mode]}
              description={`${formatSize(vertical)} · ${formatSize(horizontal)}`}
              descriptionVariant="monoSmall"
              isSelected={mode === setup.settings.stabilization}
              onSelect={() => onChange({ stabilization: mode })}
              disabled={disabled}
            >
              <Text variant="footnote" color="textSecondary">
                {cropPct === 0 ? 'No crop' : `≈${cropPct}% crop`}
              </Text>
            </RadioRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
