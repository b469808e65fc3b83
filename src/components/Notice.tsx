import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Write } from '@/hooks/useWrite';
import type { Tone } from '@/theme/palettes';

import { Icon } from './Icon';
import { layout } from './layout';
import { Aside } from './Text';

interface Props {
  text: string;
  tone: Tone;
  role?: 'alert' | 'status';
}

export function Notice({ text, tone, role = 'status' }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <View role={role} style={layout.row}>
      <Icon name="alert-circle" tone={tone} />
      <Aside tone={tone}>{text}</Aside>
    </View>
  );
}

export function WriteFailure({ write }: { write: Write }): ReactNode {
  return write.hasFailed && <Notice role="alert" tone="loss" text="Couldn't save; try again" />;
}
