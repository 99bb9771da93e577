import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../../i18n/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';

const TABS = [
  { route: 'Studies', icon: 'clock', labelKey: 'studies.title' },
  { route: 'Lines', icon: 'git-commit', labelKey: 'lines.title' },
  { route: 'Settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

type TabRoute = (typeof TABS)[number]['route'];

export function BottomBar({
  activeRoute,
}: {
  activeRoute: TabRoute;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();

  /** Studies stays at the bottom of the stack, so Android's back button returns to it. */
  function openTab(route: TabRoute): void {
    if (route === activeRoute) {
      return;
    }
    if (activeRoute === 'Studies') {
      navigation.navigate(route);
    } else {
      navigation.popTo(route);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, icon, labelKey }) => {
        const color = route === activeRoute ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route}
            role="tab"
            label={t(labelKey)}
            aria-selected={route === activeRoute}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={color} />
            <ThemedText size="caption" weight="semiBold" color={color}>
              {t(labelKey)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
