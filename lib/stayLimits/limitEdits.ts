import { omit, sortBy, union, without } from 'es-toolkit';

import type { Settings } from '@/lib/settings/settings';
import { STAY_LIMIT_BOUNDS, type StayLimit } from '@/lib/settings/stayLimit';

type LimitSettings = Pick<Settings, 'stayLimits'>;

/** The fields that the form edits. */
export type LimitRule = Omit<StayLimit, 'excludedTripIds'>;

/** Sorts by name, because the key order of a synced map differs between devices. */
export function listLimits({ stayLimits }: LimitSettings): { id: string; limit: StayLimit }[] {
  const entries = Object.entries(stayLimits).map(([id, limit]) => ({ id, limit }));
  return sortBy(entries, [({ limit }) => limit.name.toLowerCase(), 'id']);
}

/** `limitId` can come from a link, so an inherited key such as "constructor" must not match. */
export function findLimit(settings: LimitSettings, limitId: string): StayLimit | undefined {
  return listLimits(settings).find(({ id }) => id === limitId)?.limit;
}

/** Returns the number of limits that can be added. A merge or a restore can make it negative. */
export function getRemainingCapacity({ stayLimits }: LimitSettings): number {
  return STAY_LIMIT_BOUNDS.limitCount - Object.keys(stayLimits).length;
}

export function canSaveLimit(settings: LimitSettings, limitId: string): boolean {
  return limitId in settings.stayLimits || getRemainingCapacity(settings) > 0;
}

/** @throws RangeError unless `canSaveLimit` is true. */
export function saveLimit(
  settings: LimitSettings,
  limitId: string,
  rule: LimitRule,
): LimitSettings {
  if (!canSaveLimit(settings, limitId)) {
    throw new RangeError(`stayLimits must have at most ${STAY_LIMIT_BOUNDS.limitCount} entries`);
  }
  const excludedTripIds = settings.stayLimits[limitId]?.excludedTripIds ?? [];
  return { stayLimits: { ...settings.stayLimits, [limitId]: { ...rule, excludedTripIds } } };
}

export function deleteLimit({ stayLimits }: LimitSettings, limitId: string): LimitSettings {
  return { stayLimits: omit(stayLimits, [limitId]) };
}

/** Changes nothing if the limit `limitId` has been deleted. */
export function setTripExclusion(
  { stayLimits }: LimitSettings,
  limitId: string,
  { tripId, isExcluded }: { tripId: string; isExcluded: boolean },
): LimitSettings {
  const limit = stayLimits[limitId];
  if (!limit) return { stayLimits };
  const excludedTripIds = isExcluded
    ? union(limit.excludedTripIds, [tripId])
    : without(limit.excludedTripIds, tripId);
  return { stayLimits: { ...stayLimits, [limitId]: { ...limit, excludedTripIds } } };
}
