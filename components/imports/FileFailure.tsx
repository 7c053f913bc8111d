import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { FileError } from '@/lib/imports/importLimits';

import { ImportMessage } from './ImportMessage';

interface FileFailureProps {
  message: FileError;
  onChooseFile: () => void;
}

export function FileFailure({ message, onChooseFile }: FileFailureProps): ReactNode {
  return (
    <ImportMessage icon="alert-circle-outline" {...message}>
      <Button label="Choose another file" onPress={onChooseFile} />
    </ImportMessage>
  );
}
