import { router, useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TakeDetail } from '@/components/takeDetail/TakeDetail';
import { LoadFailure } from '@/components/takes/LoadFailure';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTakeRecord } from '@/hooks/useTakeRecords';
import { colors } from '@/theme';

export default function TakeDetailScreen() {
  const { takeId, fileId } = useLocalSearchParams<{ takeId: string; fileId?: string }>();
  const { record, loadStatus, wasDeleted } = useTakeRecord(takeId);

  useEffect(() => {
    if (wasDeleted) navigateBack();
  }, [wasDeleted]);

  if (record) return <TakeDetail key={takeId} record={record} initialFileId={fileId} />;
  if (wasDeleted) return <Screen />;

  return (
    <Screen>
      <ScreenHeader title="Take" />
      {(loadStatus === 'idle' || loadStatus === 'loading') && (
        <ActivityIndicator
          accessible
          aria-label="Loading take"
          color={colors.textSecondary}
          style={styles.spinner}
        />
      )}
      {loadStatus === 'failed' && <LoadFailure />}
      {loadStatus === 'loaded' && (
        <EmptyState
          icon={SearchX}
          title="Take not found"
          message="It may have been deleted."
          action={{
            label: 'Open Gallery',
            icon: Images,
            onPress: () => router.dismissTo('/gallery'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
