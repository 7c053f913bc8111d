import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

import type { FailureMessage } from './fileFailureMessages';
import { ImportMessage } from './ImportMessage';

interface FileFailureProps {
  message: FailureMessage;
  onChooseFile: () => void;
}

export function FileFailure({ message, onChooseFile }: FileFailureProps): ReactNode {
  return (
    <ImportMessage icon="alert-circle-outline" {...message}>
      <Button label="Choose another file" onPress={onChooseFile} />
    </ImportMessage>
  );
}
