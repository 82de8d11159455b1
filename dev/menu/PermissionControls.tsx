import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import type { DevEnvironment } from '../DevEnvironment';
import { ControlGroup } from './ControlGroup';

const ACCESS_LABELS = { granted: 'Allowed', denied: 'Denied', unavailable: 'No camera' };

function PreviewPermissionControls({ photos, sharing }: NonNullable<DevEnvironment['preview']>) {
  const { cameraAccess } = useStore(photos.store);
  const { photosAccess } = useStore(sharing.store);
  return (
    <>
      <ControlGroup title="Camera permission">
        {(['granted', 'denied', 'unavailable'] as const).map((access) => (
          <Chip
            key={access}
            label={ACCESS_LABELS[access]}
            isSelected={access === cameraAccess}
            onPress={() => photos.store.setState({ cameraAccess: access })}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Permission to add to Photos">
        {(['granted', 'denied'] as const).map((access) => (
          <Chip
            key={access}
            label={ACCESS_LABELS[access]}
            isSelected={access === photosAccess}
            onPress={() => sharing.store.setState({ photosAccess: access })}
          />
        ))}
      </ControlGroup>
    </>
  );
}

/** A phone has its real permissions, so it gets no controls. */
export function PermissionControls({ environment }: { environment: DevEnvironment }) {
  return environment.preview && <PreviewPermissionControls {...environment.preview} />;
}
