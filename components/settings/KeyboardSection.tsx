import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { createThemedStyles } from '@/components/ui/theme';
import { SHORTCUTS } from '@/lib/keyboard/shortcuts';
import { SPACING } from '@/lib/theme/metrics';

const TITLE = 'Keyboard shortcuts';

function ShortcutRow({ title, keys }: { title: string; keys: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${title}: ${keys.join(' ')}`}
      style={[layoutStyles.wrappingRow, styles.row]}
    >
      <AppText style={styles.title}>{title}</AppText>
      <View style={styles.keys}>
        {keys.map((key) => (
          <View key={key} style={styles.key}>
            <AppText variant="label" color="secondaryLabel">
              {key}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function KeyboardSection(): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View>
      <RowGroup title="Keyboard">
        <ListRow
          icon="keypad-outline"
          title={TITLE}
          description="For an external keyboard"
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet title={TITLE} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <SheetContent>
          <RowGroup>
            {SHORTCUTS.map(({ key, title }) => (
              <ShortcutRow key={key} title={title} keys={['Ctrl', key.toUpperCase()]} />
            ))}
          </RowGroup>
          <RowGroup footnote="Press Tab once to start. On an iPhone, first turn on Full Keyboard Access in the phone’s Accessibility settings.">
            <ShortcutRow title="Next item" keys={['Tab']} />
            <ShortcutRow title="Previous item" keys={['Shift', 'Tab']} />
            <ShortcutRow title="Choose" keys={['Enter']} />
            <ShortcutRow title="Close or go back" keys={['Esc']} />
          </RowGroup>
        </SheetContent>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  title: { flexShrink: 1 },
  keys: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    alignItems: 'center',
    minWidth: 30,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.fill,
  },
}));
