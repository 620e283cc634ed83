import type { LucideIcon } from 'lucide-react-native';

import { type ColorName, colors, sizes } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = sizes.icon }: IconProps) {
  return <Glyph color={colors[color]} size={size} strokeWidth={1.75} style={{ flexShrink: 0 }} />;
}
