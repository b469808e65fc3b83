import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of a list of choices that is too long for a `ChoiceBar`. */
export function OptionRow({
  label,
  isChosen,
  onPress,
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable role="radio" aria-checked={isChosen} style={layout.listRow} onPress={onPress}>
      <Text tone={isChosen ? 'accent' : 'ink'} style={layout.fill}>
        {label}
      </Text>
      {isChosen && <Icon name="checkmark" tone="accent" />}
    </Tappable>
  );
}
