import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/components/ui/theme';
import type { SyncState, SyncStatus } from '@/lib/sync/syncEngine';
import { formatPendingCount, formatSyncProgress, SYNC_STATUS_LABELS } from '@/lib/sync/syncText';
import { formatCount } from '@/lib/text/formatCount';
import { COLORS, OVERLAY_COLORS } from '@/lib/theme/colors';
import { useTrips } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

import { AccountHero } from './AccountHero';
import { useLastSyncText } from './useLastSyncText';

export const STATUS_ICONS: Record<SyncStatus, IconName> = {
  idle: 'cloud-done-outline',
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
};

/** Fills under white text, equal in both schemes. */
const STATUS_COLORS: Record<SyncStatus, string> = {
  idle: COLORS.light.primary,
  syncing: COLORS.light.primary,
  offline: COLORS.light.tertiaryLabel,
  error: COLORS.light.destructive,
};

function formatSummary({ pendingCount, progress }: SyncState, tripCount: number): string {
  if (progress) return formatSyncProgress(progress);
  if (pendingCount > 0) return formatPendingCount(pendingCount);
  return `${formatCount(tripCount, 'trip')}, no changes waiting`;
}

export function SyncStatusCard(): ReactNode {
  const colors = useColors();
  const syncState = useStore(useStores().syncStore);
  const { status, progress } = syncState;
  const summary = formatSummary(syncState, useTrips().length);
  const lastSyncText = useLastSyncText();
  return (
    <AccountHero
      color={STATUS_COLORS[status]}
      icon={STATUS_ICONS[status]}
      title={SYNC_STATUS_LABELS[status]}
    >
      <AppText variant="cardTitle" color="onPrimary">
        {summary}
      </AppText>
      {progress?.direction === 'upload' && (
        <ProgressBar
          label="Uploading trips"
          progress={progress.completedCount / progress.totalCount}
          fillColor={colors.onPrimary}
          trackColor={OVERLAY_COLORS.lighten}
        />
      )}
      <AppText variant="caption" color="onPrimary">
        {lastSyncText}
      </AppText>
    </AccountHero>
  );
}
