import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { TappablePanel } from '@/components/Panel';
import { Aside, Caption } from '@/components/Text';

import type { Standing } from '../logic/evaluateLimits';

import { LimitBar } from './LimitBar';

export function LossLimitsPanel({ standings }: { standings: Standing[] }): ReactNode {
  const navigation = useNavigation();
  const losses = standings.filter(({ period }) => period);
  return (
    <TappablePanel
      style={layout.stack}
      accessibilityHint="Opens Limits"
      onPress={() => navigation.navigate('Limits')}
    >
      <View style={layout.spread}>
        <Caption>Loss limits</Caption>
        <Icon name="chevron-forward" tone="accent" scale="smallIcon" />
      </View>
      {losses.length === 0 && (
        <Aside>Set a limit for the day, week or month, and see here how close you are.</Aside>
      )}
      {losses.map((standing) => (
        <LimitBar key={standing.kind} standing={standing} showsReset />
      ))}
    </TappablePanel>
  );
}
