import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/metrics';

import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

export const page = StyleSheet.create({
  // The last row must scroll clear of the + button, which rises above the tab bar.
  margins: { paddingHorizontal: space.edge, paddingBottom: size.plusButton / 2 + space.lg },
  title: { paddingTop: space.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.edge,
  },
});

export function PageTitle({ title, beside }: { title: string; beside?: ReactNode }): ReactNode {
  return (
    <View style={[layout.spread, page.title]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {beside}
    </View>
  );
}

export interface PageScrollHandle {
  toTop: () => void;
}

export function PageScroll({
  ref,
  children,
}: {
  ref?: Ref<PageScrollHandle>;
  children: ReactNode;
}): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  useImperativeHandle(
    ref,
    () => ({ toTop: () => scroller.current?.scrollTo({ y: 0, animated: false }) }),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      showsVerticalScrollIndicator={false}
      // Dialogs are mounted inside, and their first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[page.margins, layout.stack]}
    >
      {children}
    </ScrollView>
  );
}

/** Fills the window from under the status bar. */
export function SafePage({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

/** A screen above the tabs, with its way back. */
export function StackPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <SafePage>
      <View style={page.header}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
      </View>
      {children}
    </SafePage>
  );
}
