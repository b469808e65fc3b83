import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { LinkButton } from '@/components/Button';
import { HeroFigure } from '@/components/HeroFigure';
import { layout } from '@/components/layout';
import { Panel } from '@/components/Panel';
import { Aside, Caption } from '@/components/Text';
import { bankrollOf } from '@/features/ledger/logic/bankroll';
import { playsIn } from '@/features/ledger/logic/timeline';
import { useTimeline, useWholeLedger } from '@/features/ledger/state/useLedger';
import { NetResult } from '@/features/sessions/ui/NetResult';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { toneOfResult } from '@/theme/palettes';
import { monthOf } from '@/time/periods';

export function BankrollPanel(): ReactNode {
  const navigation = useNavigation();
  const { money, numbers } = useFormats();
  const { balanceMinor, startingMinor } = bankrollOf(useWholeLedger());
  const thisMonth = playsIn(useTimeline(), monthOf(useToday()));
  const openAdjustments = (): void => navigation.navigate('Adjustments');
  return (
    <Panel>
      <View style={layout.spread}>
        <Caption role="heading">Bankroll</Caption>
        <LinkButton label="Adjustments" onPress={openAdjustments} />
      </View>
      {/* A larger target for the link above, so screen readers and the keyboard skip it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openAdjustments}>
        <HeroFigure
          label="Balance"
          value={money.amount(balanceMinor)}
          tone={toneOfResult(balanceMinor - startingMinor)}
        />
      </Pressable>
      <Aside>
        {'This month '}
        <NetResult plays={thisMonth} variant="smallAmount" />
        {` · ${numbers.counted(thisMonth.length, 'session')}`}
      </Aside>
    </Panel>
  );
}
