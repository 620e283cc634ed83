import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

// A second file, because iOS views have no grayscale filter.
const GRAY_IMAGE = require('../../../assets/permissions-hero-gray.jpg');
const COLOR_IMAGE = require('../../../assets/permissions-hero.jpg');

const ASPECT_RATIO = 330 / 280;
const MIN_HEIGHT = 112;

interface HeroImageProps {
  maxWidth: number;
  maxHeight: number;
  isGray: boolean;
}

/** One scene seen through a 16:9 and a 9:16 frame. Decorative. */
export function HeroImage({ maxWidth, maxHeight, isGray }: HeroImageProps) {
  const height = Math.max(Math.min(maxHeight, maxWidth / ASPECT_RATIO), MIN_HEIGHT);
  const width = height * ASPECT_RATIO;
  const borderRadius = height / 16;
  const horizontalTop = Math.round((height - (width * 9) / 16) / 2);
  const verticalLeft = Math.round((width - (height * 9) / 16) / 2);
  const crops = [
    { top: horizontalTop, left: 0, color: colors.textPrimary },
    { top: 0, left: verticalLeft, color: colors.accent },
  ].map(({ top, left, color }) => ({
    color,
    bounds: { top, bottom: top, left, right: left, borderRadius },
  }));

  return (
    <View aria-hidden style={{ width, height }}>
      {crops.map(({ color, bounds }) => (
        <View key={color} style={[styles.crop, bounds]}>
          <Image
            source={isGray ? GRAY_IMAGE : COLOR_IMAGE}
            style={{ width, height, top: -bounds.top, left: -bounds.left }}
          />
        </View>
      ))}
      {crops.map(({ color, bounds }) => (
        <View
          key={color}
          style={[styles.outline, bounds, { borderColor: isGray ? colors.textDisabled : color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { position: 'absolute', overflow: 'hidden' },
  outline: { position: 'absolute', borderWidth: 2 },
});
