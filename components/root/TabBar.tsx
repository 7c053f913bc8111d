import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { TABS } from './tabs';

/** iOS has no trait for `tab` or `tablist`. VoiceOver reads the children of a `tabbar` as tabs. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    // `useScrollToTop` listens for a press on the active tab.
    if (routeName === activeRoute?.name) {
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View accessibilityRole={TAB_BAR_ROLE} style={[layoutStyles.contentColumn, styles.tabs]}>
        {TABS.map(({ routeName, title, icon }) => {
          const isSelected = routeName === activeRoute?.name;
          const color = isSelected ? 'primaryLabel' : 'tertiaryLabel';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={23} color={color} />
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </AppText>
              <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  title: { fontWeight: '700' },
  underline: { width: 18, height: 3, borderRadius: RADIUS.pill },
  selectedUnderline: { backgroundColor: colors.primaryLabel },
}));
