import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useOpenSessionSheet } from '@/features/sessions/state/sessionSheet';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

const TABS = [
  { name: 'Dashboard', icon: 'home' },
  { name: 'History', icon: 'time' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const openSheet = useOpenSessionSheet();
  return (
    <View style={styles.dock}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'accent' : 'soft';
          return (
            <Tappable
              key={name}
              // VoiceOver has no trait for a tab, and would not say that it can be pressed.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={name}
              aria-selected={isCurrent}
              style={[styles.tab, index === TABS.length / 2 && styles.afterPlus]}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: state.routes[index]?.key,
                  canPreventDefault: true,
                });
                if (!isCurrent) navigation.navigate(name);
              }}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} scale="largeIcon" />
              <Text variant="tag" tone={tone} allowFontScaling={false} style={styles.label}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Tappable
        aria-label="New session"
        style={styles.plus}
        onPress={() => openSheet({ kind: 'new' })}
      >
        <Icon name="add" tone="onBrass" scale="largeIcon" />
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The dock reaches over the page, since Android ignores touches outside a parent's bounds.
  dock: { marginTop: -space.xl, paddingTop: space.xl, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  label: { flexShrink: 0, width: size.mark, maxWidth: size.mark, textAlign: 'center' },
  afterPlus: { marginLeft: size.plusButton },
  plus: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: size.plusButton,
    height: size.plusButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: space.xs + size.line,
    borderColor: palette.canvas,
    backgroundColor: palette.brass,
  },
}));
