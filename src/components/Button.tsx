import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { opacity, radius, size, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_TONES = {
  main: 'onBrass',
  plain: 'ink',
  danger: 'loss',
  destroy: 'onSignal',
} satisfies Record<string, Tone>;

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface ButtonProps extends Action {
  look?: keyof typeof LABEL_TONES;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, look = 'main', isBusy, style, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      aria-busy={isBusy}
      style={[styles.button, styles[look], isBusy && styles.busy, style]}
    >
      <Text variant="heading" tone={LABEL_TONES[look]} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** A lesser and a main action, side by side while both labels fit. */
export function ButtonPair({
  lesser,
  main,
}: {
  lesser: ButtonProps;
  main: ButtonProps;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Button look="plain" {...lesser} style={styles.paired} />
      <Button {...main} style={styles.paired} />
    </View>
  );
}

export function IconButton({ icon, label, ...props }: Action & { icon: IconName }): ReactNode {
  return (
    <Tappable {...props} aria-label={label} style={useStyles().icon}>
      <Icon name={icon} tone="ink" scale="largeIcon" />
    </Tappable>
  );
}

/** Sits in a line of small text without making it taller. */
export function LinkButton({ label, ...props }: Action): ReactNode {
  return (
    <Tappable {...props} style={useStyles().link}>
      <Text variant="small" tone="accent">
        {label}
      </Text>
      <Icon name="chevron-forward" tone="accent" scale="smallIcon" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    justifyContent: 'center',
  },
  main: { backgroundColor: palette.brass },
  plain: { borderWidth: size.line, borderColor: palette.edge },
  danger: { borderWidth: size.line, borderColor: palette.edge },
  destroy: { backgroundColor: palette.loss },
  busy: { opacity: opacity.pressed },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  paired: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  icon: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginVertical: -space.md,
  },
}));
