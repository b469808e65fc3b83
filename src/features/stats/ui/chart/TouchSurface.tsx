import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIDEWAYS_PIXELS = 6;
const SCROLL_PIXELS = 10;
const PRESS_MS = 150;

/** Reports where a finger taps, rests or drags, and leaves vertical swipes to the page. */
export const TouchSurface = memo(function TouchSurface({
  onTouch,
}: {
  onTouch: (x: number) => void;
}): ReactNode {
  const follow = ({ x }: { x: number }): void => onTouch(x);
  const drag = Gesture.Pan()
    .activeOffsetX([-SIDEWAYS_PIXELS, SIDEWAYS_PIXELS])
    .failOffsetY([-SCROLL_PIXELS, SCROLL_PIXELS])
    .withTestId('chart-drag');
  const pressThenDrag = Gesture.Pan().activateAfterLongPress(PRESS_MS);
  // On the JavaScript thread, since a worklet may not call scales, formatters or setters.
  const gesture = Gesture.Race(
    ...[drag, pressThenDrag].map((pan) => pan.runOnJS(true).onStart(follow).onUpdate(follow)),
    Gesture.Tap().maxDistance(SCROLL_PIXELS).runOnJS(true).onStart(follow),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
