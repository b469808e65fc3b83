import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ButtonPair, LinkButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Aside, Caption, Text } from '@/components/Text';
import { gameTitle } from '@/features/ledger/logic/games';
import { MAX_SESSION_MS, type RunningSession } from '@/features/ledger/logic/sessionSchemas';
import { useLocationName } from '@/features/ledger/state/useLedger';
import { riskWarning } from '@/features/limits/logic/wording';
import { LimitBar } from '@/features/limits/ui/LimitBar';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { usePalette } from '@/theme/theme';
import { formatDuration } from '@/time/duration';
import { contains, dayOf } from '@/time/periods';

import { useOpenSessionSheet } from '../../state/sessionSheet';

import { RebuyDialog } from './RebuyDialog';
import { useRunningStatus } from './useRunningStatus';

export function RunningPanel({ running }: { running: RunningSession }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const openSheet = useOpenSessionSheet();
  const location = useLocationName(running.locationId);
  const { elapsedMs, afterBust, length, tone } = useRunningStatus(running);
  const [isRebuying, setIsRebuying] = useState(false);

  const { money, dates } = formats;
  const startMs = Date.parse(running.startAt);
  const since = contains(dayOf(today), startMs)
    ? dates.as('time', startMs)
    : dates.moment(startMs, today);
  const risk = riskWarning(afterBust, formats);

  return (
    <Panel style={[layout.stack, { borderColor: usePalette()[tone] }]}>
      <View style={layout.spread}>
        <Caption role="heading" tone={tone}>
          Playing now
        </Caption>
        <LinkButton
          label="Edit or discard"
          onPress={() => openSheet({ kind: 'correct', record: running })}
        />
      </View>
      <View>
        <Text variant="heading">{dotted(gameTitle(running), location)}</Text>
        <View style={layout.spread}>
          <Aside>{dotted(`In for ${money.amount(running.buyInMinor)}`, `since ${since}`)}</Aside>
          <Text variant="figure">{formatDuration(elapsedMs)}</Text>
        </View>
      </View>
      {length && <LimitBar standing={length} />}
      {elapsedMs > MAX_SESSION_MS && (
        <Notice tone="amber" text="Left running? Cash out and enter when it really ended." />
      )}
      {risk && <Notice {...risk} />}
      <ButtonPair
        lesser={{ label: 'Rebuy', onPress: () => setIsRebuying(true) }}
        main={{ label: 'Cash out', onPress: () => openSheet({ kind: 'cashOut', record: running }) }}
      />
      {isRebuying && <RebuyDialog running={running} onClosed={() => setIsRebuying(false)} />}
    </Panel>
  );
}
