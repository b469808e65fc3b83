import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import type { Tone } from '@/theme/palettes';

import type { Level, Standing } from '../logic/evaluateLimits';
import { describeReading, describeReset, describeScope, LIMIT_NAMES } from '../logic/wording';

const TONES: Record<Level, { text: Tone; bar: Tone }> = {
  under: { text: 'soft', bar: 'calmBar' },
  near: { text: 'amber', bar: 'amberBar' },
  reached: { text: 'loss', bar: 'loss' },
  over: { text: 'loss', bar: 'loss' },
};

export function LimitBar({
  standing,
  showsReset,
}: {
  standing: Standing;
  showsReset?: boolean;
}): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const tones = TONES[standing.level];
  const reading = describeReading(standing, formats);
  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        <Text variant="small">{describeScope(standing, formats, today)}</Text>
        <Text variant="small" tone={tones.text}>
          {reading}
        </Text>
      </View>
      <Meter
        label={LIMIT_NAMES[standing.kind]}
        reading={reading}
        fraction={standing.used / standing.allowed}
        tone={tones.bar}
      />
      {showsReset && standing.period && (
        <Text variant="tiny" tone="soft">
          {describeReset(standing.period, formats, today)}
        </Text>
      )}
    </View>
  );
}
