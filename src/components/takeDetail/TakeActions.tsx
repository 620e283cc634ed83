import Blend from 'lucide-react-native/icons/blend';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BUSY_REASON, MediaActionProgress } from '@/components/takes/MediaActionProgress';
import { TaskProgress } from '@/components/takes/TaskProgress';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useStores } from '@/hooks/useStores';
import { selectIsBusy } from '@/stores/mediaActionStore';
import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile, TakeRecord } from '@/takes/schema';
import { listConvertibleVideos } from '@/takes/takeRecord';
import { formatPercent } from '@/text/formatters';
import { getFileTitle } from '@/text/mediaDescriptions';

import { ActionTile } from './ActionTile';

interface TakeActionsProps {
  record: TakeRecord;
  copiesByFileId: CopiesByFileId;
  shareableVideos: MediaFile[];
  onShare: (video: MediaFile) => void;
  onDelete: () => void;
}

/** The take's actions, and the progress of those that are running. */
export function TakeActions({
  record,
  copiesByFileId,
  shareableVideos,
  onShare,
  onDelete,
}: TakeActionsProps) {
  const { conversionStore, mediaActionStore } = useStores();
  const takeId = record.take.id;
  const conversionFraction = useStore(conversionStore, (state) => state.progressByTakeId[takeId]);
  const isBusy = useStore(mediaActionStore, selectIsBusy);
  const [isChoosingVideo, setIsChoosingVideo] = useState(false);
  const isConverting = conversionFraction !== undefined;
  const busyReason = isBusy ? BUSY_REASON : undefined;
  const isSaved = record.files.every(
    (file) => copiesByFileId[file.id]?.hasLibraryCopy ?? file.photoLibraryId !== null,
  );

  function shareDisplayedVideo() {
    const [firstVideo, secondVideo] = shareableVideos;
    // The system share sheet takes one file.
    if (secondVideo) setIsChoosingVideo(true);
    else if (firstVideo) onShare(firstVideo);
  }

  function shareChosenVideo(video: MediaFile) {
    setIsChoosingVideo(false);
    onShare(video);
  }

  return (
    <>
      <View style={styles.tiles}>
        {record.files.length > 0 && (
          <ActionTile
            icon={isSaved ? CircleCheck : Download}
            label={isSaved ? 'Saved to Photos' : 'Save to Photos'}
            color={isSaved ? 'success' : undefined}
            disabledReason={busyReason}
            onPress={() => mediaActionStore.exportToLibrary([{ takeId }])}
          />
        )}
        {listConvertibleVideos(record).length > 0 && (
          <ActionTile
            icon={Blend}
            label="To Rec.709"
            aria-label="Convert to Rec.709"
            disabledReason={isConverting ? 'This take is being converted' : undefined}
            onPress={() => conversionStore.convertTake(takeId)}
          />
        )}
        {shareableVideos.length > 0 && (
          <ActionTile icon={Share} label="Share" onPress={shareDisplayedVideo} />
        )}
        <ActionTile
          icon={Trash}
          label="Delete"
          color="danger"
          disabledReason={busyReason}
          onPress={onDelete}
        />
      </View>
      {isConverting && (
        <Card>
          <TaskProgress
            label="Converting to Rec.709"
            detail={formatPercent(conversionFraction)}
            fraction={conversionFraction}
            onCancel={() => conversionStore.cancelConversion(takeId)}
          />
        </Card>
      )}
      {isBusy && (
        <Card>
          <MediaActionProgress />
        </Card>
      )}
      <ConfirmationSheet
        isOpen={isChoosingVideo}
        title="Share which video?"
        message="You can share one at a time."
        actions={shareableVideos.map((video) => ({
          label: getFileTitle(video),
          variant: 'light',
          onPress: () => shareChosenVideo(video),
        }))}
        onCancel={() => setIsChoosingVideo(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
