import { type ReactNode, type RefObject, useContext, useId, useRef } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles, useContentWidth } from '@/theme/theme';

import { layout } from '../layout';
import { Aside, Caption, Text, type TextProps } from '../Text';

import { RevealContext } from './FormScroll';

// A field does not care what its form's schema turns the values into.
export type Form<Values extends FieldValues> = UseFormReturn<Values, unknown, any>;

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export interface Frame {
  view: RefObject<View | null>;
  errorId: string;
  reveal: () => void;
  release: () => void;
}

export function useFrame(): Frame {
  const revealer = useContext(RevealContext);
  const view = useRef<View>(null);
  return {
    view,
    errorId: useId(),
    reveal: () => revealer?.reveal(view.current),
    release: () => revealer?.release(view.current),
  };
}

interface Props extends Pick<Frame, 'view' | 'errorId'> {
  label: string;
  /** Shown in place of the label, when a heading close by already names the field. */
  caption?: string;
  /** Completes a sentence that starts with the label. */
  problem?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  below?: ReactNode;
}

/** An input's label and error. */
export function Field({
  view,
  errorId,
  label,
  caption = label,
  problem,
  style,
  children,
  below,
}: Props): ReactNode {
  const error = problem ? `${label} ${problem}` : undefined;
  useAnnouncement(error);
  return (
    <View ref={view} collapsable={false} style={[layout.tightStack, style]}>
      <Caption aria-hidden>{caption}</Caption>
      {children}
      {error !== undefined && (
        <Aside id={errorId} role="alert" tone="loss">
          {error}
        </Aside>
      )}
      {below}
    </View>
  );
}

const LONGEST_AT_FULL_SIZE = 16;

/** What a picker's box reads. Long text is set smaller, to stay on one line in half a row. */
export function BoxText({ children, ...props }: TextProps & { children: string }): ReactNode {
  const hasRoom = useContentWidth() > size.narrowContent && children.length <= LONGEST_AT_FULL_SIZE;
  return (
    <Text {...props} variant={hasRoom ? 'body' : 'small'} style={layout.fill}>
      {children}
    </Text>
  );
}

export function useInputBox(isFocused: boolean, isInvalid: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + 2 * size.line,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: palette.edge,
    backgroundColor: palette.canvas,
  },
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: size.line,
  },
  invalid: { borderColor: palette.loss, outlineColor: palette.loss },
}));
