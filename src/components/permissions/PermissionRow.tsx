import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { hasAccess, type PermissionKind, type PermissionStatus } from '@/services/Permissions';

const PERMISSION_DETAILS = {
  camera: { icon: Video, name: 'Camera', purpose: 'To film both frames' },
  microphone: { icon: Mic, name: 'Microphone', purpose: 'To record the sound' },
  library: { icon: Images, name: 'Photos', purpose: 'To save to your library' },
};

interface PermissionRowProps {
  kind: PermissionKind;
  status: PermissionStatus;
  onRequest: () => void;
}

export function PermissionRow(props: PermissionRowProps) {
  const { icon, name, purpose } = PERMISSION_DETAILS[props.kind];
  const isOptional = props.kind === 'library';
  const isDenied = props.status.state === 'denied';
  const title = (
    <>
      {name}
      {isOptional && (
        <Text variant="footnote" color="textSecondary">
          {' · optional'}
        </Text>
      )}
    </>
  );

  return (
    <Row
      icon={icon}
      title={title}
      description={isOptional && isDenied ? 'Takes stay in the app folder' : purpose}
    >
      <PermissionControl {...props} />
    </Row>
  );
}

function PermissionControl({ kind, status, onRequest }: PermissionRowProps) {
  const { name } = PERMISSION_DETAILS[kind];

  if (hasAccess(status)) {
    return (
      <View accessible role="img" aria-label={`${name} allowed`}>
        <Icon icon={CircleCheck} color="success" size={24} />
      </View>
    );
  }
  if (status.canAskAgain) {
    return (
      <Button
        label="Allow"
        aria-label={`Allow ${name}`}
        variant="light"
        size="small"
        onPress={onRequest}
      />
    );
  }
  return (
    <Text
      variant="footnote"
      font="semibold"
      color={kind === 'library' ? 'textSecondary' : 'danger'}
    >
      Off
    </Text>
  );
}
