import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { radius, size, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';

import { hideCoveredModals } from './browserModals';
import { LayerShield } from './doubleTap';
import { IconTile } from './Icon';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  /** Adds a warning mark in this colour. */
  alertTone?: Tone;
  /** Escape, or Android's back. */
  onDismiss: () => void;
  /** For choices that apply at once. A question waits for its answer. */
  closesOnTapOutside?: boolean;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  actions?: ReactNode;
}

/** Shows while mounted. Over a sheet, mount it inside the sheet: iOS cannot present siblings. */
export function Dialog({
  title,
  alertTone,
  onDismiss,
  closesOnTapOutside,
  children,
  actions,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const box = useRef<View>(null);
  useEffect(() => hideCoveredModals(box.current), []);
  useBrowserBack(onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {closesOnTapOutside && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, styles.scroller]}
            onPress={onDismiss}
          />
        )}
        <View
          ref={box}
          style={[styles.box, { marginTop: top + space.edge, marginBottom: bottom + space.edge }]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {alertTone && <IconTile name="alert-circle" tone={alertTone} />}
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
      <LayerShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.edge,
    backgroundColor: palette.scrim,
  },
  box: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column - 2 * space.edge,
    borderRadius: radius.sheet,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  scroller: { flexGrow: 0, outlineWidth: 0 },
  body: { gap: space.md, padding: space.edge, paddingBottom: space.xs },
  actions: { gap: space.sm, padding: space.edge, paddingTop: space.md },
}));
