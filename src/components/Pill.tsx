import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

import { size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<TappableProps, 'onPress' | 'aria-label' | 'style'> {
  label: string;
  role?: 'button' | 'checkbox';
  isOn?: boolean;
  icon?: IconName;
  opensMenu?: boolean;
  mostLines?: number;
}

function stateProps(role: Props['role'], isOn: boolean | undefined): Partial<TappableProps> {
  if (role !== 'button') return { 'aria-checked': isOn };
  return Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };
}

export function Pill({
  label,
  role = 'button',
  isOn,
  icon,
  opensMenu,
  mostLines,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const tone = isOn ? 'accent' : 'soft';
  const leadingIcon = role !== 'button' && isOn ? 'checkmark' : icon;
  return (
    <Tappable
      {...props}
      {...(!opensMenu && stateProps(role, isOn))}
      role={role}
      keepsFocus={!opensMenu}
      style={[styles.pill, opensMenu && styles.menu, isOn && styles.on, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} tone={tone} scale="smallIcon" />}
      <Text variant="control" tone={tone} numberOfLines={mostLines}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" tone={tone} scale="smallIcon" />}
    </Tappable>
  );
}

/** One line of pills that scrolls out to the screen's edges. */
export function PillStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.hair,
    borderRadius: size.target / 2,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  menu: { paddingRight: space.sm },
  on: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  strip: { flexGrow: 0, marginHorizontal: -space.edge },
  stripContent: { gap: space.sm, paddingHorizontal: space.edge },
}));
