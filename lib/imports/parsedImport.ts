import type { TripContent } from '@/lib/trips/trip';

import type { ImportCandidate } from './importCandidate';
import type { FileError } from './importLimits';
import { createCandidateClassifier, createPreviewItems, NO_EXISTING_DATA } from './previewItem';

/** What every parser returns. */
export interface ParsedImport {
  candidates: ImportCandidate[];
  /** The trips that the preview selects by default on a device that has none. */
  trips: TripContent[];
  /** Set if the whole file is refused, in which case there are no candidates. */
  fileError: FileError | null;
}

export async function createParsedImport(
  candidates: ImportCandidate[],
  signal?: AbortSignal,
): Promise<ParsedImport> {
  const classifyCandidate = createCandidateClassifier(NO_EXISTING_DATA);
  const items = await createPreviewItems(candidates, classifyCandidate, signal);
  const trips = items.flatMap(({ action, isSelected }) =>
    isSelected && action.type === 'addTrip' ? action.content : [],
  );
  return { candidates, trips, fileError: null };
}

export function createRefusedImport(fileError: FileError): ParsedImport {
  return { candidates: [], trips: [], fileError };
}
