import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { DisclosureIcon, Icon, type IconName } from './Icon';
import { layoutStyles } from './layout';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  emoji?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

function getRowLabel({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title;
}

/** A row that only presents information. */
export function StaticRow({
  title,
  description,
  icon,
  emoji,
  isDestructive,
  trailing,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon name={icon} size={19} color={isDestructive ? 'error' : 'primaryLabel'} />
        </View>
      )}
      {emoji !== undefined && <Emoji emoji={emoji} size={24} />}
      <View style={layoutStyles.fill}>
        <AppText color={isDestructive ? 'error' : 'label'} style={styles.title}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="tertiaryLabel">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A row that opens a screen or starts an action. `trailing` replaces its chevron. */
export function ListRow({ onPress, isDisabled, ...content }: ListRowProps): ReactNode {
  return (
    <Touchable aria-label={getRowLabel(content)} disabled={isDisabled} onPress={() => onPress()}>
      <StaticRow trailing={<DisclosureIcon />} {...content} />
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list. */
export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactNode {
  const checkmark = <Icon name="checkmark-circle" size={24} color="primaryLabel" />;
  return (
    <Touchable
      role="radio"
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <StaticRow trailing={isSelected && checkmark} {...content} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.mainButton,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  iconTile: { padding: SPACING.sm, borderRadius: 10, backgroundColor: colors.primaryContainer },
  destructiveIconTile: { backgroundColor: colors.errorContainer },
  title: { fontWeight: '600' },
}));
