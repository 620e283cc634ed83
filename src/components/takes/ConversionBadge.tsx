import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { useStores } from '@/hooks/useStores';

/** Renders nothing unless the take is being converted or is queued for it. */
export function ConversionBadge({ takeId, prefix = '' }: { takeId: string; prefix?: string }) {
  const { conversionStore } = useStores();
  const fraction = useStore(conversionStore, (state) => state.progressByTakeId[takeId]);
  if (fraction === undefined) return null;
  return <Badge label={`${prefix}${Math.round(fraction * 100)}%`} variant="overlayAccent" />;
}
