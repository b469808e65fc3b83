import { type KeyboardEvent, type ReactNode, useCallback, useEffect, useRef } from 'react';
import {
  type AccessibilityActionEvent,
  Platform,
  type PointerEvent,
  View,
  type ViewProps,
} from 'react-native';

import { TouchSurface } from './TouchSurface';

interface Props {
  summary: string;
  count: number;
  /** From 1 to the count. */
  point?: number;
  reading?: string;
  onTouch: (x: number) => void;
  onStep: (point: number | undefined) => void;
  children: ReactNode;
}

const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Picks a session by finger, mouse, arrow keys or screen reader. */
export function Scrubber({
  summary,
  count,
  point,
  reading,
  onTouch,
  onStep,
  children,
}: Props): ReactNode {
  // One callback for good, so that a save or a new filter does not rebuild the gestures.
  const latestOnTouch = useRef(onTouch);
  useEffect(() => {
    latestOnTouch.current = onTouch;
  });
  const touchAt = useCallback((x: number) => latestOnTouch.current(x), []);

  const stepTo = (target: number): void => onStep(Math.max(1, Math.min(count, target)));
  const stepped = (steps: number): number => (point ?? (steps > 0 ? 0 : count + 1)) + steps;

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') return onStep(undefined);
    const target = {
      ArrowRight: stepped(1),
      ArrowUp: stepped(1),
      ArrowLeft: stepped(-1),
      ArrowDown: stepped(-1),
      Home: 1,
      End: count,
    }[event.key];
    if (target === undefined) return;
    event.preventDefault();
    stepTo(target);
  }

  const inputs = Platform.select<ViewProps>({
    web: {
      role: 'slider',
      tabIndex: 0,
      onKeyDown,
      onPointerMove: ({ nativeEvent }: PointerEvent) =>
        nativeEvent.pointerType === 'mouse' && onTouch(nativeEvent.offsetX),
    },
    default: {
      accessibilityRole: 'adjustable',
      accessibilityActions: READER_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        stepTo(stepped(nativeEvent.actionName === 'increment' ? 1 : -1)),
    },
  });

  return (
    <View
      {...inputs}
      accessible
      collapsable={false}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={point ?? 0}
      aria-valuetext={reading ?? 'No session chosen'}
    >
      {children}
      <TouchSurface onTouch={touchAt} />
    </View>
  );
}
