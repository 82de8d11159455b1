import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { FORMAT_VERSION } from '@/services/sync/engine/cloudFormat';
import { getStores } from '@/stores/appStores';
import type { DevEnvironment } from '../DevEnvironment';
import type { CloudFault, CloudSimulation } from '../sync/devSyncPlatform';
import { ControlGroup } from './ControlGroup';

const SLOW_LATENCY_MS = 700;

const FAULT_LABELS: [CloudFault, string][] = [
  ['none', 'Working'],
  ['offline', 'Offline'],
  ['noAccount', 'No account'],
  ['quotaFull', 'Quota full'],
  ['retryLater', 'Server error'],
  ['storeDeleted', 'Deleted in system settings'],
];

const MALFORMED_BATCH = { formatVersion: FORMAT_VERSION, records: { stickers: [{ id: 1 }] } };
const NEWER_BATCH = { formatVersion: FORMAT_VERSION + 1 };

export function SyncControls({ environment }: { environment: DevEnvironment }) {
  const { simulation, eraseObjects, addRawBatch } = environment.syncPlatform;
  const { sync } = getStores(environment.services);
  const { fault, accountId, latencyMs } = useStore(simulation);
  const status = useStore(sync, (state) => state.status);
  const isSecondAccount = accountId === 'second-account';

  function simulateCloud(fields: Partial<CloudSimulation>) {
    simulation.setState(fields);
    sync.requestSync();
  }

  return (
    <>
      <ControlGroup title={`Cloud store (sync status: ${status})`}>
        {FAULT_LABELS.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={fault === value}
            onPress={() => simulateCloud({ fault: value })}
          />
        ))}
        <Chip
          label="Slow cloud"
          isSelected={latencyMs > 0}
          onPress={() => simulateCloud({ latencyMs: latencyMs > 0 ? 0 : SLOW_LATENCY_MS })}
        />
        <Chip
          label="Second account"
          isSelected={isSecondAccount}
          onPress={() =>
            simulateCloud({ accountId: isSecondAccount ? 'first-account' : 'second-account' })
          }
        />
      </ControlGroup>
      <ControlGroup title="Cloud content">
        <Chip label="Run a sync" onPress={sync.requestSync} />
        <Chip label="Erase cloud" onPress={() => eraseObjects().then(sync.requestSync)} />
        <Chip
          label="Add malformed record"
          onPress={() => addRawBatch(MALFORMED_BATCH).then(sync.requestSync)}
        />
        <Chip
          label="Add newer format"
          onPress={() => addRawBatch(NEWER_BATCH).then(sync.requestSync)}
        />
      </ControlGroup>
    </>
  );
}
