import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { ViewSize } from '@/components/ui/ViewSize';
import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';

import { StillPage } from './StillPage';

interface StillPagerProps {
  stills: MediaFile[];
  copiesByFileId: CopiesByFileId;
  pageSize: ViewSize;
  /** Read once. Remount the pager when `pageSize` or the number of stills changes. */
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export function StillPager({
  stills,
  copiesByFileId,
  pageSize,
  initialIndex,
  onIndexChange,
}: StillPagerProps) {
  const [initialScrollIndex] = useState(initialIndex);
  const [zoomedStillId, setZoomedStillId] = useState<string | null>(null);
  const { width } = pageSize;
  return (
    <FlatList
      horizontal
      pagingEnabled
      focusable
      scrollEnabled={zoomedStillId === null}
      showsHorizontalScrollIndicator={false}
      data={stills}
      initialScrollIndex={initialScrollIndex}
      // Each page holds a decoded photo, so only the neighbors are mounted.
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item }) => (
        <View style={pageSize}>
          <StillPage
            still={item}
            location={copiesByFileId[item.id]?.location}
            pageSize={pageSize}
            isZoomed={item.id === zoomedStillId}
            onZoomChange={(isZoomed) => setZoomedStillId(isZoomed ? item.id : null)}
          />
        </View>
      )}
    />
  );
}
