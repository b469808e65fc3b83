import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { type IconName, IconTile } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Aside, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  amount: string;
  amountTone?: Tone;
  underAmount?: string;
  onPress: () => void;
}

/** A line of the ledger: what it was, and how much. */
export function RecordRow({
  icon,
  title,
  detail,
  amount,
  amountTone,
  underAmount,
  onPress,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={[title, amount, detail, underAmount].filter(Boolean).join(', ')}
      onPress={onPress}
      style={layout.listRow}
    >
      <IconTile name={icon} />
      <View style={layout.lines}>
        <View style={layout.spread}>
          <Text variant="heading">{title}</Text>
          <Text variant="amount" tone={amountTone} style={layout.toEnd}>
            {amount}
          </Text>
        </View>
        <View style={styles.details}>
          <Aside style={layout.fill}>{detail}</Aside>
          {underAmount !== undefined && <Aside>{underAmount}</Aside>}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ details: { flexDirection: 'row', gap: space.sm } });
