import type { KeyboardEvent, ReactNode } from 'react';
import { type DimensionValue, Platform, View } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  /** Each value's name, in order. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
  /** The surface behind the bar. */
  on?: 'canvas' | 'card';
}

// By the number of options: six make two even rows.
const EVEN_WIDTHS: Record<number, DimensionValue> = { 2: '49.9%', 3: '30%', 6: '33%' };

export function ChoiceBar<Value extends string>({
  label,
  options,
  value,
  onChange,
  on = 'card',
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const values = Object.keys(options) as Value[];

  function chooseByArrow(event: KeyboardEvent): void {
    const step = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 }[event.key];
    if (!step) return;
    event.preventDefault();
    const index = (values.indexOf(value) + step + values.length) % values.length;
    onChange(values[index] ?? value);
    (event.currentTarget.children[index] as HTMLElement).focus();
  }
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onKeyDown={Platform.OS === 'web' ? chooseByArrow : undefined}
      style={[styles.track, styles[on]]}
    >
      {values.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            styles[on],
            { minWidth: EVEN_WIDTHS[values.length] ?? size.target },
            option === value && styles.chosen,
          ]}
        >
          <Text variant="control" tone={option === value ? 'accent' : 'soft'} align="center">
            {options[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  canvas: { backgroundColor: palette.card, borderColor: palette.card },
  card: { backgroundColor: palette.canvas, borderColor: palette.canvas },
  // The inset is a border, so the whole height of the bar takes a tap.
  option: {
    flexGrow: 1,
    minHeight: size.target,

    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderWidth: space.xs - size.line,
    borderRadius: radius.control,
  },

  chosen: { backgroundColor: palette.raised },
}));
