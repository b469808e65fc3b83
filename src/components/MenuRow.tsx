import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Aside, Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  isDanger?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, value, isDanger, onPress }: Props): ReactNode {
  return (
    <Tappable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={layout.listRow}
    >
      <Icon name={icon} tone={isDanger ? 'loss' : 'soft'} />
      <View style={[layout.fill, layout.spread]}>
        <Text tone={isDanger ? 'loss' : 'ink'}>{label}</Text>
        {value !== undefined && <Aside>{value}</Aside>}
      </View>
      <Icon name="chevron-forward" scale="smallIcon" />
    </Tappable>
  );
}
