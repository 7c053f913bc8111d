import { MAX_FILE_SIZE_MB } from '@/lib/files/pickTextFile';

export interface FailureMessage {
  title: string;
  description: string;
}

/** Messages for the failures of `pickTextFile` that do not depend on the file format. */
export const FILE_FAILURE_MESSAGES = {
  tooLarge: {
    title: 'This file is too large',
    description: `Daybound opens files of up to ${MAX_FILE_SIZE_MB} MB. Check that you chose the right one.`,
  },
  empty: {
    title: 'This file is empty',
    description: 'It may not have finished saving or downloading. Try another copy.',
  },
  readError: {
    title: 'This file couldn’t be opened',
    description: 'If it’s in a cloud drive, download it to this phone and try again.',
  },
} satisfies Record<string, FailureMessage>;
