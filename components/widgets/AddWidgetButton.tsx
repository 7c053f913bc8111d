import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/components/ui/useAsyncAction';

interface AddWidgetButtonProps {
  title: string;
  requestPlacement: () => Promise<boolean>;
}

export function AddWidgetButton({ title, requestPlacement }: AddWidgetButtonProps): ReactNode {
  const addAction = useAsyncAction(async () => {
    const isSupported = await requestPlacement();
    if (!isSupported) throw new Error('requestPlacement is not supported by the launcher');
  });
  return (
    <>
      <Button
        label={`Add ${title} widget`}
        variant="secondary"
        icon="add"
        onPress={addAction.runAction}
      />
      {addAction.error && (
        <Banner tone="info" message="This phone can’t add it from here. Follow the steps below." />
      )}
    </>
  );
}
