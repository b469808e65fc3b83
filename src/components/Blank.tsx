import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function Blank({ icon, message, children }: Props): ReactNode {
  return (
    <View style={styles.blank}>
      <IconTile name={icon} />
      <Text tone="soft" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
});
