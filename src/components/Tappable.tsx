import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { motion, opacity } from '@/theme/metrics';

import { keepFocus, noteTap } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Leaves the focus, and so the keypad, on the field that has it. */
  keepsFocus?: boolean;
}

function browserProps({ role, keepsFocus, onPress }: TappableProps): PressableProps {
  // react-native-web presses only buttons with the space bar.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  return {
    onMouseDown: keepsFocus ? keepFocus : undefined,
    onKeyDown: role === 'button' ? undefined : pressOnSpace,
  };
}

export function Tappable({
  role = 'button',
  style,
  keepsFocus,
  onPress,
  ...props
}: TappableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && browserProps({ role, keepsFocus, onPress }))}
      role={role}
      onPress={(event) => {
        noteTap(event);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: opacity.disabled },
});
