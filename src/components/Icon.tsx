import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles, usePalette } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  scale?: 'smallIcon' | 'icon' | 'largeIcon';
}

export function Icon({ name, tone = 'soft', scale = 'icon' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size[scale]} color={usePalette()[tone]} />;
}

export function IconTile(props: Props): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon {...props} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.control,
    backgroundColor: palette.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
