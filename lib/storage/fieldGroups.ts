import { isEqual, pick, uniq } from 'es-toolkit';

import type { TripContent } from '@/lib/trips/trip';
import {
  listGroupFields,
  TRIP_FIELD_NAMES,
  TRIP_FIELDS,
  type TripFieldGroup,
} from '@/lib/trips/tripFields';

/** By field group, the time of its last edit. A missing key means 0. */
export type GroupTimestamps = Partial<Record<string, number>>;

/** Divides `Content` into the field groups that are edited and merged independently. */
export interface FieldGrouping<Content, Group extends string = string> {
  listDifferentGroups(first: Content, second: Content): Group[];
  /** Returns `target` with the values that `source` has for `groups`. Timestamps do not change. */
  copyGroups<Target extends Content>(
    target: Target,
    source: Content,
    groups: readonly string[],
  ): Target;
}

export const TRIP_GROUPING: FieldGrouping<TripContent, TripFieldGroup> = {
  listDifferentGroups(first, second) {
    const fields = TRIP_FIELD_NAMES.filter((field) => !isEqual(first[field], second[field]));
    return uniq(fields.map((field) => TRIP_FIELDS[field].group));
  },
  copyGroups: (target, source, groups) => ({ ...target, ...pick(source, listGroupFields(groups)) }),
};

export function createGroupTimestamps(
  groups: readonly string[],
  timestamp: number,
): GroupTimestamps {
  return Object.fromEntries(groups.map((group) => [group, timestamp]));
}

export function getGroupTimestamp(timestamps: GroupTimestamps, group: string): number {
  return timestamps[group] ?? 0;
}

/** Returns the groups whose timestamp in `timestamps` exceeds that in `otherTimestamps`. */
export function listNewerGroups(
  timestamps: GroupTimestamps,
  otherTimestamps: GroupTimestamps,
): string[] {
  return Object.keys(timestamps).filter(
    (group) => getGroupTimestamp(timestamps, group) > getGroupTimestamp(otherTimestamps, group),
  );
}

/** Returns `target` with both the values and the timestamps that `source` has for `groups`. */
export function mergeGroups<Content, Target extends Content & { fieldUpdatedAt: GroupTimestamps }>(
  grouping: FieldGrouping<Content>,
  target: Target,
  source: Content & { fieldUpdatedAt: GroupTimestamps },
  groups: readonly string[],
): Target {
  return {
    ...grouping.copyGroups(target, source, groups),
    fieldUpdatedAt: { ...target.fieldUpdatedAt, ...pick(source.fieldUpdatedAt, groups) },
  };
}
