import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Write } from '@/hooks/useWrite';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { WriteFailure } from '../Notice';

interface Props {
  write: Write;
  bottomInset?: number;
  children: ReactNode;
}

/** Stays under a form's scrolling fields and above the keypad. */
export function FormFooter({ write, bottomInset = 0, children }: Props): ReactNode {
  return (
    <View style={[useStyles().footer, { paddingBottom: space.md + bottomInset }]}>
      <WriteFailure write={write} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    backgroundColor: palette.raised,
  },
}));
