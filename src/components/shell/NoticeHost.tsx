import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useCurrentNotice } from '@/hooks/useCurrentNotice';
import { useStores } from '@/hooks/useStores';
import type { Notice } from '@/text/notices/Notice';
import { type ColorName, colors, radii, spacing, timings } from '@/theme';

const NOTICE_ICONS: Record<Notice['kind'], { icon: LucideIcon; iconColor: ColorName }> = {
  info: { icon: Info, iconColor: 'accent' },
  success: { icon: CircleCheck, iconColor: 'success' },
  savedLocally: { icon: FolderCheck, iconColor: 'accent' },
  warning: { icon: TriangleAlert, iconColor: 'accent' },
  error: { icon: CircleAlert, iconColor: 'danger' },
};

function NoticeBanner({ notice }: { notice: Notice }) {
  const { noticeStore, permissionStore } = useStores();
  const canRequestLibrary = useStore(permissionStore, ({ library }) => library.canAskAgain);
  // The iOS settings list Photos only for an app that has requested it.
  const requestsLibrary = notice.action === 'requestLibraryAccess' && canRequestLibrary;

  function runAction() {
    noticeStore.dismissNotice(notice);
    if (requestsLibrary) void permissionStore.requestPermission('library');
    else void permissionStore.openSystemSettings();
  }

  return (
    <Banner
      {...NOTICE_ICONS[notice.kind]}
      title={notice.title}
      message={notice.message}
      action={
        notice.action && { label: requestsLibrary ? 'Allow' : 'Settings', onPress: runAction }
      }
      onDismiss={() => noticeStore.dismissNotice(notice)}
    />
  );
}

/** Shows the first queued notice above every screen and sheet. */
export function NoticeHost() {
  const notice = useCurrentNotice();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      collapsable={false}
      style={[styles.host, { top: Math.max(top, spacing.xs), left, right }]}
    >
      {notice && (
        <Animated.View
          role="alert"
          entering={FadeInUp.duration(timings.standard.duration)}
          exiting={FadeOutUp.duration(timings.fast.duration)}
          style={styles.banner}
        >
          <NoticeBanner notice={notice} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radii.card,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
