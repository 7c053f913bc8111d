import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { settingsSchema } from '@/lib/settings/settings';
import { THEME_LABELS } from '@/lib/settings/settingsText';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

export function AppearanceSection(): ReactNode {
  const settings = useSettings();
  const { settingsStore } = useStores();
  return (
    <RowGroup title="Appearance">
      <ChoiceRow
        icon="contrast-outline"
        title="Theme"
        options={settingsSchema.shape.theme.options}
        labels={THEME_LABELS}
        value={settings.theme}
        onChange={(theme) => settingsStore.updateSettings({ theme })}
      />
    </RowGroup>
  );
}
