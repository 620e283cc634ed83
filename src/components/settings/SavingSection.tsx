import { useStore } from 'zustand';

import type { CaptureSetup } from '@/capture/resolveSettings';
import { SAVE_TARGETS, type SaveTarget } from '@/capture/settings';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useStores } from '@/hooks/useStores';
import { hasAccess, type PermissionStatus } from '@/services/Permissions';
import { PHOTO_FORMAT_LABELS, SAVE_TARGET_LABELS } from '@/text/labels';

import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './SectionProps';

const NO_ACCESS_TEXT = 'Photos access is off';

function describeSaveTarget(saveTarget: SaveTarget, library: PermissionStatus) {
  if (saveTarget === 'app') return undefined;
  if (!hasAccess(library)) return 'Tap App folder to turn off the reminder after each take.';
  if (saveTarget === 'both') return 'Takes go to both the app folder and Photos.';
  return library.state === 'addOnly'
    ? 'Tallwide can add to Photos but not read it, so it keeps its own copy too.'
    : 'Takes move to Photos, and still play in Gallery.';
}

export function SavingSection({
  setup,
  disabled,
  onChange,
}: SectionProps & { setup: CaptureSetup | undefined }) {
  const { permissionStore, settingsStore } = useStores();
  const library = useStore(permissionStore, (state) => state.library);
  const savedTarget = useStore(settingsStore, (state) => state.saveTarget);
  const hasLibraryAccess = hasAccess(library);
  const effectiveTarget = hasLibraryAccess ? savedTarget : 'app';
  const accessAction = library.canAskAgain
    ? { label: 'Allow', onPress: () => permissionStore.requestPermission('library') }
    : { label: 'Turn on', onPress: permissionStore.openSystemSettings };

  return (
    <Section label="Saving" note={describeSaveTarget(savedTarget, library)}>
      <RowGroup>
        <ChoiceRow
          label="Save to"
          options={SAVE_TARGETS.map((value) => ({
            value,
            label: SAVE_TARGET_LABELS[value],
            disabledReason: hasLibraryAccess || value === 'app' ? undefined : NO_ACCESS_TEXT,
          }))}
          value={effectiveTarget}
          onChange={(saveTarget) => onChange({ saveTarget })}
          disabled={disabled}
        />
        {!hasLibraryAccess && (
          <Row title={NO_ACCESS_TEXT} description="Takes stay in the app folder">
            <Button
              aria-label={`${accessAction.label} Photos access`}
              variant="light"
              size="small"
              disabled={disabled}
              {...accessAction}
            />
          </Row>
        )}
        {setup && (
          <ChoiceRow
            label="Photo format"
            options={setup.options.photoFormats.map((value) => ({
              value,
              label: PHOTO_FORMAT_LABELS[value],
            }))}
            value={setup.settings.photoFormat}
            onChange={(photoFormat) => onChange({ photoFormat })}
            disabled={disabled}
            singleOptionNote="The only one during a take"
          />
        )}
      </RowGroup>
    </Section>
  );
}
