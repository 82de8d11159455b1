import type { IconName } from '@/components/Icon';
import type { ThemeColors } from '@/constants';
import type { SyncStatus } from '@/stores/sync/syncStatus';

/** The statuses that have a panel. `off` is a line under the toggle. */
export type PanelStatus = Exclude<SyncStatus, 'off'>;

export type StatusAction = 'syncNow' | 'retry' | 'connect' | 'getPro' | 'useAccount';

interface StatusAppearance {
  icon: IconName;
  tone: keyof typeof STATUS_TONES;
  action?: StatusAction;
}

export const STATUS_TONES = {
  normal: { fill: 'primaryTint', icon: 'primary' },
  paused: { fill: 'background', icon: 'text' },
  pro: { fill: 'proTint', icon: 'text' },
  problem: { fill: 'dangerTint', icon: 'dangerText' },
} satisfies Record<string, { fill: keyof ThemeColors; icon: keyof ThemeColors }>;

export const STATUS_APPEARANCES: Record<PanelStatus, StatusAppearance> = {
  syncing: { icon: 'refresh-cw', tone: 'normal', action: 'syncNow' },
  upToDate: { icon: 'check-circle', tone: 'normal', action: 'syncNow' },
  offline: { icon: 'wifi-off', tone: 'paused' },
  noAccount: { icon: 'user-x', tone: 'paused', action: 'retry' },
  accountChanged: { icon: 'users', tone: 'paused', action: 'useAccount' },
  updateRequired: { icon: 'arrow-up-circle', tone: 'paused' },
  storeDeleted: { icon: 'cloud-off', tone: 'paused' },
  proRequired: { icon: 'lock', tone: 'pro', action: 'getPro' },
  quotaFull: { icon: 'alert-circle', tone: 'problem', action: 'retry' },
  storageFull: { icon: 'hard-drive', tone: 'problem', action: 'retry' },
  error: { icon: 'alert-triangle', tone: 'problem', action: 'retry' },
};
