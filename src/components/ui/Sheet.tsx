import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/hooks/useServices';
import { colors, radii, sizes, spacing, timings } from '@/theme';

import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called on a drag down, a tap outside, Android's Back and a screen reader's escape gesture. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  subtitleVariant?: 'footnote' | 'body';
  /** Rendered at the root, 8 pt apart, so a context that the screen provides does not reach them. */
  children: ReactNode;
}

const ANIMATION = { ...timings.standard, easing: Easing.out(Easing.cubic) };
const PORTRAIT_HEIGHT_FRACTION = 0.74;

/** A modal bottom sheet that fits its content and scrolls when that is too tall. */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  // The portal host renders an unkeyed list, where a new sheet would inherit a closing one's state.
  const sheetId = useId();
  // The last content stays on screen while the sheet slides out, whatever its owner renders next.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

  useEffect(() => {
    if (isOpen || !lastOpenProps) return;
    const timeout = setTimeout(() => setLastOpenProps(null), ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, lastOpenProps]);

  useSheetRegistration(isOpen);
  useBackHandler(isOpen, onClose);

  if (!lastOpenProps) return null;
  return (
    <Portal>
      <SheetPanel key={sheetId} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  subtitleVariant = 'footnote',
  children,
}: SheetProps) {
  const { accessibility } = useServices();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<NativeText>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const sideMargin = Math.max((width - sizes.maxContentWidth) / 2, insets.left, insets.right);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  // A screen reader cannot focus the title while it is still off screen.
  useEffect(() => {
    if (isExpanded && titleRef.current) accessibility.focusView(titleRef.current);
  }, [accessibility, isExpanded, title]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      // A flattened view has no native counterpart to receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        maxDynamicContentSize={height > width ? height * PORTRAIT_HEIGHT_FRACTION : undefined}
        topInset={insets.top + spacing.md}
        onChange={(index) => setIsExpanded(index === 0)}
        onClose={isOpen ? onClose : undefined}
        style={{ marginHorizontal: sideMargin }}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            <View style={styles.header}>
              <Text ref={titleRef} role="heading" variant="title">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant={subtitleVariant} color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's own background and handle announce themselves as sliders that cannot be adjusted.
function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingVertical: spacing.sm },
});
