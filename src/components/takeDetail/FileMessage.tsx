import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { colors, radii, sizes, spacing } from '@/theme';

const MESSAGES = {
  missing: {
    icon: FileQuestionMark,
    title: 'File missing',
    message: 'It was moved or deleted outside Tallwide. Check Recently Deleted or the trash.',
  },
  inCloud: {
    icon: CloudOff,
    title: 'Stored in iCloud',
    message: 'Tallwide never goes online. Download it in Photos, then come back.',
  },
  noAccess: {
    icon: Lock,
    title: 'No Photos access',
    message: 'This file is only in Photos. Allow access in Settings to open it here.',
  },
  unreadable: {
    icon: TriangleAlert,
    title: 'Can’t open this file',
    message: 'Open the take again, or share the file to another app.',
  },
  noVideo: {
    icon: VideoOff,
    title: 'No video',
    message: 'This take has no video to play.',
  },
};

interface FileMessageProps {
  reason: keyof typeof MESSAGES;
  /** Shows the title alone, for a pane that shares the stage. */
  isCompact?: boolean;
}

/** Replaces a video or still that cannot be shown. */
export function FileMessage({ reason, isCompact = false }: FileMessageProps) {
  const { permissionStore } = useStores();
  const { icon, title, message } = MESSAGES[reason];
  return (
    <View style={styles.panel}>
      <Icon icon={icon} color="textSecondary" size={isCompact ? 24 : 32} />
      <Text variant={isCompact ? 'control' : 'heading'} align="center">
        {title}
      </Text>
      {!isCompact && (
        <Text variant="footnote" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {!isCompact && reason === 'noAccess' && (
        <Button
          label="Open Settings"
          variant="light"
          size="small"
          onPress={() => permissionStore.openSystemSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    height: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    maxHeight: 400,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 280 },
});
