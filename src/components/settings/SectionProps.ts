import type { FormatCatalog } from '@/capture/formatCatalog';
import type { CaptureSetup } from '@/capture/resolveSettings';
import type { Settings } from '@/capture/settings';

export interface SectionProps {
  disabled: boolean;
  onChange: (changes: Partial<Settings>) => void;
}

/** For a section whose options depend on the format. */
export interface FormatSectionProps extends SectionProps {
  setup: CaptureSetup;
  catalog: FormatCatalog;
}
