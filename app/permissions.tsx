import { router } from 'expo-router';
import { useStore } from 'zustand';

import { GateLayout } from '@/components/permissions/GateLayout';
import { PermissionRow } from '@/components/permissions/PermissionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { useStores } from '@/hooks/useStores';
import { PERMISSION_KINDS, type PermissionKind } from '@/services/Permissions';
import { selectHasCaptureAccess } from '@/stores/permissionStore';
import { getGateText } from '@/text/permissionGate';

const REQUIRED_KINDS: PermissionKind[] = ['camera', 'microphone'];

export default function PermissionsScreen() {
  const { permissionStore } = useStores();
  const statuses = useStore(permissionStore);
  const hasCaptureAccess = selectHasCaptureAccess(statuses);
  const isCameraDenied = statuses.camera.state === 'denied';
  const isMicrophoneDenied = statuses.microphone.state === 'denied';
  const isDenied = isCameraDenied || isMicrophoneDenied;

  return (
    <GateLayout
      {...getGateText(isCameraDenied, isMicrophoneDenied)}
      isDenied={isDenied}
      permissionList={
        <RowGroup>
          {(isDenied ? REQUIRED_KINDS : PERMISSION_KINDS).map((kind) => (
            <PermissionRow
              key={kind}
              kind={kind}
              status={statuses[kind]}
              onRequest={() => permissionStore.requestPermission(kind)}
            />
          ))}
        </RowGroup>
      }
      action={
        isDenied ? (
          <Button
            label="Open Settings"
            variant="accent"
            onPress={permissionStore.openSystemSettings}
          />
        ) : (
          <Button
            label="Continue"
            variant="accent"
            accessibilityHint={hasCaptureAccess ? undefined : 'Needs camera and microphone access'}
            disabled={!hasCaptureAccess}
            onPress={() => router.dismissTo('/')}
          />
        )
      }
    />
  );
}
