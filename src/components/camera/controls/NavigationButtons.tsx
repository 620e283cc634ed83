import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Settings2 from 'lucide-react-native/icons/settings-2';

import { IconButton } from '@/components/ui/IconButton';
import { useTakeLock } from '@/hooks/useTakeLock';

export function GalleryButton({ variant }: { variant?: 'plain' }) {
  const takeLock = useTakeLock();
  return (
    <IconButton
      icon={Images}
      label="Open gallery"
      variant={variant}
      onPress={() => router.navigate('/gallery')}
      {...takeLock}
    />
  );
}

export function SettingsButton() {
  const takeLock = useTakeLock();
  return (
    <IconButton
      icon={Settings2}
      label="Open settings"
      onPress={() => router.navigate('/settings')}
      {...takeLock}
    />
  );
}
