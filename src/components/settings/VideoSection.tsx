import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { explainSingleCodec } from '@/text/formatLimitations';
import { CODEC_LABELS, CONTAINER_LABELS } from '@/text/labels';

import { ChoiceRow } from './ChoiceRow';
import type { FormatSectionProps } from './SectionProps';

export function VideoSection({ setup, disabled, onChange }: FormatSectionProps) {
  const { options, settings } = setup;
  return (
    <Section label="Video">
      <RowGroup>
        <ChoiceRow
          label="Codec"
          options={options.codecs.map((value) => ({ value, label: CODEC_LABELS[value] }))}
          value={settings.codec}
          onChange={(codec) => onChange({ codec })}
          disabled={disabled}
          singleOptionNote={explainSingleCodec(setup)}
        />
        <ChoiceRow
          label="Container"
          options={options.containers.map((value) => ({ value, label: CONTAINER_LABELS[value] }))}
          value={settings.container}
          onChange={(container) => onChange({ container })}
          disabled={disabled}
          singleOptionNote="The only one this phone writes"
        />
        <ChoiceRow
          label="Frame rate"
          options={options.fpsOptions.map((value) => ({ value, label: String(value) }))}
          value={settings.fps}
          onChange={(fps) => onChange({ fps })}
          disabled={disabled}
          singleOptionNote="The only one for this format"
        />
      </RowGroup>
    </Section>
  );
}
