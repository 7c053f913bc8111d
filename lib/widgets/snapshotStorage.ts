import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import {
  readDocument,
  removeDocument,
  writeDocument,
  type StoredDocument,
} from '@/lib/storage/storedDocument';

import { widgetSnapshotSchema, type WidgetSnapshot } from './widgetSnapshot';

const SNAPSHOTS_DOCUMENT: StoredDocument<{ snapshots: readonly WidgetSnapshot[] }> = {
  name: 'widgetSnapshots',
  kind: 'widgetSnapshots',
  schema: z.object({ snapshots: z.array(widgetSnapshotSchema) }),
  defaultValue: { snapshots: [] },
};

export async function readSnapshots(storage: KeyValueStorage): Promise<readonly WidgetSnapshot[]> {
  return (await readDocument(storage, SNAPSHOTS_DOCUMENT)).value.snapshots;
}

/** Replaces the stored snapshots. An empty list removes the storage key. */
export function writeSnapshots(
  storage: KeyValueStorage,
  snapshots: readonly WidgetSnapshot[],
): Promise<void> {
  return snapshots.length === 0
    ? removeDocument(storage, SNAPSHOTS_DOCUMENT)
    : writeDocument(storage, SNAPSHOTS_DOCUMENT, { snapshots });
}
