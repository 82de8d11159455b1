import { useState } from 'react';
import { Chip } from '@/components/Chip';
import type { DevEnvironment } from '../DevEnvironment';
import { loadSampleLibrary } from '../sampleLibrary';
import { ControlGroup } from './ControlGroup';

const STATUS_LABELS = {
  idle: 'Load sample library',
  loading: 'Making stickers…',
  loaded: 'Sample library loaded',
  failed: 'Loading failed. Try again',
};

export function LibraryControls({ environment }: { environment: DevEnvironment }) {
  const [status, setStatus] = useState<keyof typeof STATUS_LABELS>('idle');

  async function loadSamples() {
    setStatus('loading');
    try {
      await loadSampleLibrary(environment.services);
      setStatus('loaded');
    } catch (error) {
      console.warn(error);
      setStatus('failed');
    }
  }

  return (
    <ControlGroup title="Library">
      <Chip
        label={STATUS_LABELS[status]}
        disabled={status === 'loading' || status === 'loaded'}
        onPress={loadSamples}
      />
    </ControlGroup>
  );
}
