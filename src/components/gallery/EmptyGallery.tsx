import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';

import { EmptyState } from '@/components/ui/EmptyState';
import type { GalleryFilter } from '@/takes/galleryCells';

const TEXTS: Record<GalleryFilter, { title: string; message: string }> = {
  all: {
    title: 'No recordings yet',
    message: 'Every take lands here as a vertical and a horizontal video.',
  },
  vertical: { title: 'No vertical videos', message: 'Your next take adds one here.' },
  horizontal: { title: 'No horizontal videos', message: 'Your next take adds one here.' },
  photos: {
    title: 'No photos yet',
    message: 'Tap the shutter while you record to get a photo in both frames.',
  },
};

export function EmptyGallery({ filter }: { filter: GalleryFilter }) {
  return (
    <EmptyState
      {...TEXTS[filter]}
      action={{ label: 'Open Camera', icon: Video, onPress: () => router.dismissTo('/') }}
    />
  );
}
