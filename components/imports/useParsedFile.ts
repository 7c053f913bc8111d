import { useEffect, useState } from 'react';

import type { Progress } from '@/components/ui/useProgressAction';
import { yieldToEventLoop, type BatchOptions } from '@/lib/batches';
import { parseTripCsv, type CsvChoices, type TripCsv } from '@/lib/csv/parseTripCsv';
import { getYear } from '@/lib/dates/calendarDate';
import { parseTripIcs, type ParsedCalendar } from '@/lib/ics/parseTripIcs';
import type { ImportFile } from '@/lib/imports/pickImportFile';
import {
  createCandidateClassifier,
  createPreviewItems,
  type CandidateClassifier,
  type PreviewItem,
} from '@/lib/imports/previewItem';
import type { AppStores } from '@/store/appStores';
import { useServices, useStores } from '@/store/StoreProvider';

export interface ParsedFile {
  /** The choices that the file was parsed with. */
  choices: CsvChoices;
  result: TripCsv | ParsedCalendar;
  items: PreviewItem[];
  classifyCandidate: CandidateClassifier;
}

interface ParseState {
  /** Keeps its value while the file is parsed again. */
  parsedFile: ParsedFile | null;
  progress: Progress | null;
  hasFailed: boolean;
}

async function parseFile(
  { format, text }: ImportFile,
  choices: CsvChoices,
  { clockStore, settingsStore, tripStore }: AppStores,
  options: BatchOptions,
): Promise<ParsedFile> {
  // Lets the screen draw before the first batch, which loads the destination data.
  await yieldToEventLoop(options.signal);
  const result =
    format === 'ics'
      ? await parseTripIcs(text, options)
      : await parseTripCsv(text, { ...choices, ...options });
  const classifyCandidate = createCandidateClassifier({
    trips: tripStore.getState().trips,
    visitedCountries: settingsStore.getState().value.visitedCountries,
    currentYear: getYear(clockStore.getState().today),
  });
  const items = await createPreviewItems(result.candidates, classifyCandidate, options.signal);
  return { choices, result, items, classifyCandidate };
}

/** Parses `file` whenever `choices` changes. Unmounting cancels the work. */
export function useParsedFile(file: ImportFile, choices: CsvChoices): ParseState {
  const stores = useStores();
  const { logger } = useServices();
  const [state, setState] = useState<ParseState>({
    parsedFile: null,
    progress: null,
    hasFailed: false,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (completedCount: number, totalCount: number): void =>
      setState((current) => ({ ...current, progress: { completedCount, totalCount } }));

    parseFile(file, choices, stores, { onProgress, signal }).then(
      (parsedFile) => setState({ parsedFile, progress: null, hasFailed: false }),
      (error: unknown) => {
        if (signal.aborted) return;
        logger.logError('parseFile', error);
        setState({ parsedFile: null, progress: null, hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [file, choices, stores, logger]);

  return state;
}
