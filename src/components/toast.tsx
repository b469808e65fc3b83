import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { requiredContext } from '@/hooks/requiredContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, size, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface Toast {
  text: string;
  /** Set for a warning, which stays longer. */
  tone?: Tone;
}

const PLAIN_MS = 2500;
const WARNING_MS = 6000;

const [ToastContext, useToast] = requiredContext<(toast: Toast) => void>('Toast');
export { useToast };

/** A sheet covers toasts, so show one only after the sheet has closed. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    // A newer toast may be waiting to render when this one's time runs out.
    const expire = (): void => setToast((current) => (current === toast ? undefined : current));
    const timer = setTimeout(expire, toast.tone ? WARNING_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.dock, { marginBottom: bottom }]}>
        {toast && (
          <View style={[layout.row, styles.toast]}>
            <Icon
              name={toast.tone ? 'alert-circle' : 'checkmark-circle'}
              tone={toast.tone ?? 'accent'}
            />
            <Text variant="small">{toast.text}</Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    bottom: size.tabBar + size.plusButton / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: palette.edge,
    backgroundColor: palette.raised,
  },
}));
