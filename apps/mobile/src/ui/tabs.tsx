import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { makeStyles } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export interface Tab {
  /** The route file's name in the (tabs) folder. A tab with no file is not shown. */
  name: string;
  title: string;
  icon: Glyph;
}

function TabBar({ tabs, state, navigation }: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, title, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const isOpen = route === state.routes[state.index];
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isOpen}
              aria-label={title}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.pill, isOpen && styles.openPill]}>
                <Icon icon={icon} color={isOpen ? 'action' : 'quiet'} />
              </View>
              <Text variant="caption" color={isOpen ? 'action' : 'quiet'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** The tab bar already keeps clear of the home bar, so the screens above it need not. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export function AppTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { width: 56, height: 30, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  openPill: { backgroundColor: colors.actionSoft },
}));
