import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  useCallback,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

interface Revealer {
  /** Scrolls a field into view, and keeps it there as the keypad opens or the field grows. */
  reveal: (field: View | null) => void;
  release: (field: View | null) => void;
}

export const RevealContext = createContext<Revealer | undefined>(undefined);

interface Props {
  /** A sheet needs its own kind of ScrollView. */
  Scroller?: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
  children: ReactNode;
}

export function FormScroll({ Scroller = ScrollView, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const activeField = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  const revealActive = useCallback(() => {
    if (!content.current || visible.current.height === 0) return;
    activeField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const showingBottom = top + height + space.sm - visible.current.height;
      const y = Math.min(top - space.sm, Math.max(visible.current.top, showingBottom));
      if (y !== visible.current.top)
        scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, []);

  const revealer = useMemo<Revealer>(
    () => ({
      reveal(field) {
        activeField.current = field;
        revealActive();
      },
      release(field) {
        if (activeField.current === field) activeField.current = null;
      },
    }),
    [revealActive],
  );

  return (
    <Scroller
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (activeField.current = null)}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
        revealActive();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content} onLayout={revealActive}>
        <RevealContext value={revealer}>{children}</RevealContext>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    paddingBottom: space.edge,
  },
});
