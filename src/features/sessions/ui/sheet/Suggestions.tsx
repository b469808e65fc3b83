import type { ReactNode } from 'react';

import { Pill, PillStrip } from '@/components/Pill';
import { useContentWidth } from '@/theme/theme';

import { suggest } from '../../logic/suggestions';

interface Props {
  /** Most used first. */
  names: string[];
  text: string;
  onPick: (name: string) => void;
}

export function Suggestions({ names, text, onPick }: Props): ReactNode {
  const maxWidth = useContentWidth();
  const offered = suggest(names, text);
  if (offered.length === 0) return null;
  return (
    <PillStrip>
      {offered.map((name) => (
        <Pill key={name} label={name} style={{ maxWidth }} onPress={() => onPick(name)} />
      ))}
    </PillStrip>
  );
}
