import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { layout } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  isSmall?: boolean;
}

export function FactRow({ label, value, tone, isSmall }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={[layout.spread, isSmall ? styles.smallRow : styles.row]}
    >
      <Text variant={isSmall ? 'small' : 'body'} tone="soft">
        {label}
      </Text>
      <Text variant={isSmall ? 'smallAmount' : 'body'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm + space.hair },
  smallRow: { paddingVertical: space.hair },
});
