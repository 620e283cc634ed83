import { Stack } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeletionSheet } from '@/components/takes/DeletionSheet';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useFileCopies } from '@/hooks/useFileCopies';
import { usePlaybackStore } from '@/hooks/usePlayback';
import { useStores } from '@/hooks/useStores';
import { countPhotos, listStills } from '@/takes/fileLists';
import type { MediaFile, TakeRecord } from '@/takes/schema';
import { getInitialVideoChoice, resolveVideoChoice } from '@/takes/videoChoice';
import { createTakeDeletionPrompt, type DeletionPrompt } from '@/text/deletionPrompts';
import { summarizeTake } from '@/text/takeMetadata';
import { spacing } from '@/theme';

import { FileList } from './FileList';
import { MetadataCard } from './MetadataCard';
import { StillStrip } from './StillStrip';
import { StillViewer } from './StillViewer';
import { TakeActions } from './TakeActions';
import { TakeLayout } from './TakeLayout';
import { TakePlayer } from './TakePlayer';
import { VideoSwitches } from './VideoSwitches';

interface TakeDetailProps {
  record: TakeRecord;
  /** The video or still to show first. */
  initialFileId: string | undefined;
}

export function TakeDetail({ record, initialFileId }: TakeDetailProps) {
  const { mediaActionStore } = useStores();
  const dateFormatter = useDateFormatter();
  const playbackStore = usePlaybackStore();
  const copiesByFileId = useFileCopies(record);
  const stills = listStills(record);
  const [requestedChoice, setRequestedChoice] = useState(() =>
    getInitialVideoChoice(record.files.find(({ id }) => id === initialFileId)),
  );
  const [initialStillIndex] = useState(() => {
    const index = stills.findIndex(({ id }) => id === initialFileId);
    return index >= 0 ? index : null;
  });
  const [openedStillIndex, setOpenedStillIndex] = useState(initialStillIndex);
  const [isFullScreenRequested, setIsFullScreenRequested] = useState(false);
  const [deletionPrompt, setDeletionPrompt] = useState<DeletionPrompt | null>(null);

  const choice = resolveVideoChoice(record, requestedChoice);
  const playableVideos = choice.videos.filter(
    ({ id }) => (copiesByFileId[id]?.location.state ?? 'available') === 'available',
  );
  const isFullScreen = isFullScreenRequested && playableVideos.length > 0;
  const isViewerOpen = openedStillIndex !== null && stills.length > 0;
  useBackHandler(isFullScreen, () => setIsFullScreenRequested(false));

  function openStill(index: number) {
    playbackStore.pausePlayback();
    setOpenedStillIndex(index);
  }

  function closeViewer() {
    if (initialStillIndex === null) setOpenedStillIndex(null);
    else navigateBack();
  }

  function shareVideo(video: MediaFile) {
    playbackStore.pausePlayback();
    void mediaActionStore.shareFile(video);
  }

  function requestDeletion() {
    playbackStore.pausePlayback();
    setDeletionPrompt(createTakeDeletionPrompt(record, choice.videos));
  }

  return (
    <>
      {/* From iOS 26, the back swipe starts anywhere by default, and would take over scrubbing. */}
      <Stack.Screen
        options={{
          fullScreenGestureEnabled: false,
          gestureEnabled: !isFullScreen && !isViewerOpen,
        }}
      />
      <View aria-hidden={isViewerOpen} collapsable={false} style={styles.screen}>
        <TakeLayout
          isFullScreen={isFullScreen}
          header={
            <ScreenHeader
              title={dateFormatter.formatDayAndTime(record.take.createdAt)}
              subtitle={summarizeTake(record)}
            />
          }
          player={
            <TakePlayer
              videos={choice.videos}
              playableVideos={playableVideos}
              copiesByFileId={copiesByFileId}
              playbackStore={playbackStore}
              isFullScreen={isFullScreen}
              onToggleFullScreen={() => setIsFullScreenRequested(!isFullScreen)}
            />
          }
        >
          <VideoSwitches choice={choice} onChange={setRequestedChoice} />
          <TakeActions
            record={record}
            copiesByFileId={copiesByFileId}
            shareableVideos={playableVideos}
            onShare={shareVideo}
            onDelete={requestDeletion}
          />
          <MetadataCard record={record} videos={choice.videos} />
          {stills.length > 0 && (
            <Section label={`Photos · ${countPhotos(stills)}`} style={styles.section}>
              <StillStrip stills={stills} onOpen={openStill} />
            </Section>
          )}
          {record.files.length > 0 && (
            <Section label="Files" style={styles.section}>
              <FileList record={record} copiesByFileId={copiesByFileId} />
            </Section>
          )}
        </TakeLayout>
      </View>
      {isViewerOpen && (
        <StillViewer
          record={record}
          stills={stills}
          copiesByFileId={copiesByFileId}
          initialIndex={openedStillIndex}
          onClose={closeViewer}
        />
      )}
      <DeletionSheet prompt={deletionPrompt} onClose={() => setDeletionPrompt(null)} />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, section: { marginTop: spacing.xs } });
