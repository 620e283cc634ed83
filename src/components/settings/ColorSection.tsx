import { supportsLog } from '@/capture/captureFormat';
import { listAllFormats } from '@/capture/formatCatalog';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { explainMissingLog } from '@/text/formatLimitations';

import type { FormatSectionProps } from './SectionProps';

export function ColorSection({ setup, catalog, disabled, onChange }: FormatSectionProps) {
  const hasAnyLogFormat = listAllFormats(catalog).some(supportsLog);

  return (
    <Section label="Color">
      <RowGroup>
        <SwitchRow
          title="Record in log"
          description={explainMissingLog(setup, catalog)}
          value={setup.settings.logEnabled}
          onChange={(logEnabled) => onChange({ logEnabled })}
          disabled={disabled || !supportsLog(setup.format)}
        />
        {hasAnyLogFormat && (
          <SwitchRow
            title="Convert log to Rec.709 on save"
            value={setup.settings.autoConvertRec709}
            onChange={(autoConvertRec709) => onChange({ autoConvertRec709 })}
            disabled={disabled}
          />
        )}
      </RowGroup>
    </Section>
  );
}
