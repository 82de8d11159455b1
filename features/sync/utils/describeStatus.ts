import { isToday } from 'date-fns/isToday';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { CloudProvider } from '@/services/sync/SyncPlatform';
import type { SyncState } from '@/stores/sync/syncStore';
import type { PanelStatus } from '../config/statusAppearances';

function describeProgress({ progress }: SyncState): string {
  if (!progress) return i18n.t('sync.syncing.message');
  const { direction, completedCount, totalCount: total } = progress;
  return i18n.t(`sync.syncing.${direction}`, {
    current: Math.min(completedCount + 1, total),
    total,
  });
}

function describeLastSync(lastSyncAt: number): string {
  return isToday(lastSyncAt)
    ? i18n.t('sync.upToDate.today', { time: formatDate(lastSyncAt, 'p') })
    : i18n.t('sync.upToDate.earlier', { date: formatDate(lastSyncAt, 'PPp') });
}

/** Returns the sentence under a status's title, which says what happens or what to do next. */
export function describeStatus(
  status: PanelStatus,
  state: SyncState,
  provider: CloudProvider,
): string {
  switch (status) {
    case 'syncing':
      return describeProgress(state);
    case 'upToDate':
      return describeLastSync(state.lastSyncAt ?? Date.now());
    case 'offline':
      return state.pendingCount > 0
        ? i18n.t('sync.offline.waiting', { count: state.pendingCount })
        : i18n.t('sync.offline.message');
    case 'noAccount':
      return i18n.t(`sync.noAccount.${provider}`);
    default:
      return i18n.t(`sync.${status}.message`, { provider: i18n.t(`sync.provider.${provider}`) });
  }
}
