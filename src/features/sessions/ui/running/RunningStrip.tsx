import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Aside, Text } from '@/components/Text';
import type { RunningSession } from '@/features/ledger/logic/sessionSchemas';
import { describeReading } from '@/features/limits/logic/wording';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { formatDuration } from '@/time/duration';

import { useRunningStatus } from './useRunningStatus';

/** Keeps the running session in sight on the other tabs, and leads back to it. */
export function RunningStrip({ running }: { running: RunningSession }): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const { elapsedMs, length, tone } = useRunningStatus(running);
  return (
    <Tappable
      style={[layout.row, useStyles().strip]}
      onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
    >
      <View style={[layout.fill, layout.spread]}>
        <Text variant="control" tone={tone}>
          Playing now
        </Text>
        {length && length.level !== 'under' ? (
          <Aside tone={tone}>{describeReading(length, formats)}</Aside>
        ) : (
          <Aside>
            {dotted(
              formatDuration(elapsedMs),
              `in for ${formats.money.amount(running.buyInMinor)}`,
            )}
          </Aside>
        )}
      </View>
      <Icon name="chevron-forward" scale="smallIcon" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    minHeight: size.target,
    paddingHorizontal: space.edge,
    borderBottomWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
