import CameraOff from 'lucide-react-native/icons/camera-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCaptureSetup } from '@/hooks/useCameraState';
import { useHasInterruptionTimedOut } from '@/hooks/useHasInterruptionTimedOut';
import { useStores } from '@/hooks/useStores';
import { describeError } from '@/text/notices/errorNotices';
import { spacing } from '@/theme';

interface PreviewAreaProps extends PropsWithChildren {
  height: number;
  style: StyleProp<ViewStyle>;
}

function describeUnavailability(error: unknown, hasFormat: boolean): string {
  if (error !== null) return describeError(error);
  return hasFormat
    ? 'The camera stopped unexpectedly.'
    : 'The camera offers no usable video format.';
}

/** Renders the previews or, at the same `height`, the reason that they are unavailable. */
export function PreviewArea({ height, style, children }: PreviewAreaProps) {
  const { previewStore } = useStores();
  const { status, error } = useStore(previewStore);
  const hasFormat = useCaptureSetup() !== null;
  const isInterrupted = useHasInterruptionTimedOut();
  const hasMessage = isInterrupted || status === 'unavailable';
  const title = isInterrupted ? 'Camera interrupted' : 'Camera unavailable';
  useAnnouncement(hasMessage ? title : undefined);
  if (!hasMessage) return <View style={[style, { height }]}>{children}</View>;

  return (
    <Card style={[styles.card, { height }]}>
      <Icon icon={isInterrupted ? CirclePause : CameraOff} color="textSecondary" size={28} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="footnote" color="textSecondary" align="center" style={styles.message}>
        {isInterrupted
          ? 'A call or another app is using the camera. The picture returns as soon as it’s free.'
          : describeUnavailability(error, hasFormat)}
      </Text>
      {!isInterrupted && (
        <Button
          label="Try again"
          variant="accent"
          size="medium"
          onPress={previewStore.openPreview}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: 300, marginBottom: spacing.xs },
});
