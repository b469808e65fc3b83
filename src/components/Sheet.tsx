import {
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { motion, radius, size, space } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

import { nameModal } from './browserModals';
import { IconButton } from './Button';
import { ConfirmDiscard } from './Confirm';
import { keepFocus, LayerShield } from './doubleTap';
import { layout } from './layout';
import { Text } from './Text';
import { type Toast, useToast } from './toast';

export interface SheetHandle {
  /** Closes without asking, and shows the toast once the sheet is out of its way. */
  close: (toast?: Toast) => void;
}

export interface SheetProps {
  ref: RefObject<SheetHandle | null>;
  title: string;
  besideTitle?: ReactNode;
  isTall?: boolean;
  /** While a write runs, the sheet takes no taps and cannot be left. */
  isBusy?: boolean;
  /** While true, every way out asks first. */
  hasChanges?: () => boolean;
  /** The content is on screen and can take the focus. */
  onReady?: () => void;
  /** The sheet has gone, and its owner should unmount it. */
  onClosed: () => void;
  children: ReactNode;
}

type Phase = 'mounting' | 'sliding' | 'open' | 'asking' | 'closing';

const OPENING = { duration: motion.quickMs, dampingRatio: 1, overshootClamping: true };
const CLOSING = { duration: motion.quickMs };
const BACKDROP = { accessible: false, tabIndex: -1, onMouseDown: keepFocus } as const;

/** Opens when mounted. */
export function Sheet({
  ref,
  title,
  besideTitle,
  isTall,
  isBusy,
  hasChanges,
  onReady,
  onClosed,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();

  const showToast = useToast();
  const sheet = useRef<ActionSheetRef>(null);
  const partingToast = useRef<Toast>(undefined);
  const [phase, setPhase] = useState<Phase>('mounting');
  const advance = (from: Phase, to: Phase): void =>
    setPhase((current) => (current === from ? to : current));
  // A control that is sliding past the finger is not the one the player meant.
  const takesTaps = (phase === 'open' || phase === 'asking') && !isBusy;

  function close(toast?: Toast): void {
    partingToast.current ??= toast;
    setPhase('closing');
    sheet.current?.hide();
  }

  function requestClose(): false {
    if (phase === 'closing' || isBusy) return false;
    Keyboard.dismiss();
    if (hasChanges?.()) setPhase('asking');
    else close();
    return false;
  }

  useImperativeHandle(ref, () => ({ close }));
  useLayoutEffect(() => sheet.current?.show(), []);
  useUnloadGuard(hasChanges);
  useBrowserBack(requestClose);

  return (
    // Swiping stays off: it would ask an outdated `onRequestClose`, and it fights Android's scroll.
    <ActionSheet
      ref={sheet}
      disableElevation
      drawUnderStatusBar={false}
      overdrawEnabled={false}
      ExtraOverlayComponent={<LayerShield />}
      overlayColor={palette.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ ...BACKDROP, onPress: () => takesTaps && requestClose() }}
      initialTranslateFactor={motion.sheetTravel}
      openAnimationConfig={OPENING}
      closeAnimationConfig={CLOSING}
      containerStyle={isTall ? styles.tallSheet : styles.sheet}
      onOpen={() => advance('mounting', 'sliding')}
      onRequestClose={requestClose}
      onClose={() => {
        onClosed();
        if (partingToast.current) showToast(partingToast.current);
      }}
    >
      <View ref={(content) => nameModal(content, `${title} sheet`)} style={styles.content}>
        <View style={styles.header}>
          <View style={[layout.fill, layout.spread]}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {besideTitle}
          </View>
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        {children}
        {!takesTaps && (
          <View collapsable={false} style={StyleSheet.absoluteFill} onMouseDown={keepFocus} />
        )}
      </View>
      {phase === 'sliding' && <Slide onStart={onReady} onEnd={() => advance('sliding', 'open')} />}
      {phase === 'asking' && (
        <ConfirmDiscard onConfirm={close} onDismiss={() => setPhase('open')} />
      )}
    </ActionSheet>
  );
}

// In a browser the library mounts the content some time after it reports being open.
function Slide({ onStart, onEnd }: { onStart?: () => void; onEnd: () => void }): null {
  const begin = useEffectEvent(() => {
    onStart?.();
    return setTimeout(onEnd, motion.calmMs);
  });
  useEffect(() => {
    const timer = begin();
    return () => clearTimeout(timer);
  }, []);
  return null;
}

const useStyles = themedStyles((palette) => {
  const corners = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };
  // The footer's colour, which carries on under the home bar.
  const sheet = { ...corners, maxWidth: size.column, backgroundColor: palette.raised };
  return {
    sheet,
    tallSheet: { ...sheet, height: '98%' },
    content: { ...corners, flexGrow: 1, flexShrink: 1, backgroundColor: palette.card },

    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: space.md,
      paddingBottom: space.xs,
      paddingLeft: space.edge,
      paddingRight: space.xs,
    },
  };
});
