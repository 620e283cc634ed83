import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { useStores } from '@/hooks/useStores';
import { formatPercent } from '@/text/formatters';

/** Renders nothing unless the take is being converted or is queued for it. */
export function ConversionBadge({ takeId, prefix = '' }: { takeId: string; prefix?: string }) {
  const { conversionStore } = useStores();
  const fraction = useStore(conversionStore, (state) => state.progressByTakeId[takeId]);
  if (fraction === undefined) return null;
  return <Badge label={`${prefix}${formatPercent(fraction)}`} variant="overlayAccent" />;
}
