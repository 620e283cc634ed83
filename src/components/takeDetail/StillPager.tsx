import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { CopiesByFileId } from '@/takes/fileCopies';
import type { MediaFile } from '@/takes/schema';
import type { PixelSize } from '@modules/capture-engine/contract';

import { StillPage } from './StillPage';

interface StillPagerProps {
  stills: MediaFile[];
  copiesByFileId: CopiesByFileId;
  pageSize: PixelSize;
  /** Read once. Remount the pager when `pageSize` or the number of stills changes. */
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export function StillPager({
  stills,
  copiesByFileId,
  pageSize: { width, height },
  initialIndex,
  onIndexChange,
}: StillPagerProps) {
  const [initialScrollIndex] = useState(initialIndex);
  return (
    <FlatList
      horizontal
      pagingEnabled
      focusable
      showsHorizontalScrollIndicator={false}
      data={stills}
      initialScrollIndex={initialScrollIndex}
      // Each page holds a decoded photo, so only the neighbors are mounted.
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <StillPage still={item} location={copiesByFileId[item.id]?.location} />
        </View>
      )}
    />
  );
}
