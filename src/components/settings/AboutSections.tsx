import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { PressableRow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { APP_VERSION_LABEL } from '@/text/appVersion';
import { spacing } from '@/theme';

export function AboutSections({ disabled }: { disabled: boolean }) {
  return (
    <>
      <Section label="This phone">
        <RowGroup>
          <PressableRow
            icon={Gauge}
            title="Test this phone"
            description="See whether it keeps up"
            disabled={disabled}
            onPress={() => router.navigate('/device-test')}
          >
            <Icon icon={ChevronRight} color="textSecondary" />
          </PressableRow>
        </RowGroup>
      </Section>
      <Section label="Privacy">
        <RowGroup>
          <Row
            icon={WifiOff}
            title="Tallwide never goes online"
            description="It uses no network and collects nothing. No account, no analytics, no ads, and no location in your files."
          />
          <Row
            icon={Smartphone}
            title="Recordings stay on this phone"
            description="Removing the app removes its recordings, and a backup doesn’t restore them. Copies in Photos follow your phone’s own sync settings."
          />
        </RowGroup>
      </Section>
      <View style={styles.version}>
        <Mark size={32} />
        <Text variant="footnote" color="textSecondary">
          {APP_VERSION_LABEL}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
