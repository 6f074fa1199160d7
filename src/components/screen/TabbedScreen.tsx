import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { lightTap } from '@/platform/haptics';
import { themedStyles } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { HeaderProps } from './Header';
import { Screen } from './Screen';

type Filled<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

interface Tab {
  name: string;
  label: string;
  /** Filled while selected, an outline otherwise. */
  icon: Filled<IconName>;
  component: ComponentType;
}

const Tabs = createBottomTabNavigator();

/** A section with one header over its bottom tabs. */
export function TabbedScreen({ tabs, ...header }: HeaderProps & { tabs: Tab[] }) {
  return (
    <Screen {...header}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}

// Tabs take the width of their labels: equal ones would cut "Auto-responders" short.
function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const styles = useStyles();
  // Where room is short, labels of several words give way, so that no word is split.
  const canWrap = tabs.map(({ label }) => /[ -]/.test(label));
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon }, index) => {
        const selected = index === state.index;
        const ink = selected ? 'accent' : 'muted';
        const open = () => {
          lightTap();
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={open}
            style={[styles.tab, { flexShrink: Number(canWrap[index] || !canWrap.includes(true)) }]}
          >
            <Icon name={selected ? icon : `${icon}-outline`} color={ink} />
            <Text
              variant="tag"
              color={ink}
              centered
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  tab: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    gap: 4,
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  label: { fontWeight: '500' },
}));
