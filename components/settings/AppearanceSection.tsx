import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { settingsSchema, type Settings } from '@/lib/settings/settings';
import { useSettings } from '@/store/hooks';
import { useStores } from '@/store/StoreProvider';

const THEME_LABELS: Record<Settings['theme'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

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
