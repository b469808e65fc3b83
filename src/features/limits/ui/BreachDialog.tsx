import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Confirm } from '@/components/Confirm';
import { layout } from '@/components/layout';
import { Aside, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';

import type { Standing } from '../logic/evaluateLimits';
import { describeBreach } from '../logic/wording';

import { LimitBar } from './LimitBar';

interface Props {
  breaches: Standing[];
  onSave: () => void;
  onGoBack: () => void;
}

// With more, the details would push a limit out of sight.
const MOST_IN_DETAIL = 2;

function Detail({ standing }: { standing: Standing }): ReactNode {
  const { amount } = useFormats().money;
  if (standing.kind !== 'stopLoss') return <LimitBar standing={standing} />;
  return (
    <Aside tone="loss">{`Balance ${amount(standing.used)}, floor ${amount(standing.allowed)}`}</Aside>
  );
}

export function BreachDialog({ breaches, onSave, onGoBack }: Props): ReactNode {
  const formats = useFormats();

  return (
    <Confirm
      title={breaches.length > 1 ? 'Over your limits' : 'Over your limit'}
      alertTone="loss"
      confirmLabel="Save anyway"
      dismissLabel="Go back"
      onConfirm={onSave}
      onDismiss={onGoBack}
    >
      {breaches.map((standing) => (
        <View key={standing.kind} style={layout.tightStack}>
          <Text variant="amount">{describeBreach(standing, formats)}</Text>
          {breaches.length <= MOST_IN_DETAIL && <Detail standing={standing} />}
        </View>
      ))}
      <Aside>Saving keeps your record true. This may be a good moment to stop for today.</Aside>
    </Confirm>
  );
}
