import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { layout } from '../layout';
import { Tappable } from '../Tappable';
import { Aside, Text } from '../Text';

interface Props {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platforms' own are smaller than a thumb. */
export function SwitchRow({ label, detail, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.lines}>
        <Text variant="heading">{label}</Text>
        <Aside>{detail}</Aside>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: size.target },
  track: {
    width: size.button,
    padding: space.xs - size.line,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: palette.edge,
    backgroundColor: palette.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.brass },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: palette.soft,
  },
  thumbOn: { backgroundColor: palette.onBrass },
}));
