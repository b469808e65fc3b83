import { type ReactNode, useContext, useImperativeHandle, useRef, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { size, space } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/theme';
import { CRAMPED_TEXT_SCALE, estimateWidth, type } from '@/theme/type';

import { Text } from '../Text';

import { Field, type FieldProps, useFrame, useInputBox } from './Field';
import { SubmitContext } from './submit';

export interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'keyboardType' | 'autoCapitalize'> {
  caption?: string;
  /** Where Return goes on a phone. */
  next?: () => FieldPath<Values>;
  /** Sets the text as a figure, with this sign before or after it. */
  unit?: { sign: string; leads: boolean };
  /** Shown under the input once it has had the focus. Hiding it again would move the next tap's target. */
  suggest?: (text: string) => ReactNode;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  caption,
  style,
  next,
  unit,
  suggest,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const palette = usePalette();
  const submit = useContext(SubmitContext);
  const { view, errorId, reveal, release } = useFrame();
  const input = useRef<TextInput>(null);
  const [visit, setVisit] = useState<'never' | 'now' | 'earlier'>('never');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });

  useImperativeHandle(ref, () => ({
    focus() {
      input.current?.focus();
      reveal();
    },
  }));

  function onReturn(): void {
    if (Platform.OS === 'web') submit?.();
    else if (next) form.setFocus(next());
    else input.current?.blur();
  }

  const isTypedOver = value !== '' && (unit !== undefined || suggest !== undefined);

  // A long amount shrinks, since an input cannot wrap.
  const { fontScale } = useWindowDimensions();
  const isLong = unit && estimateWidth(unit.sign + value, 'figure') * fontScale > size.halfRow;
  const maxFontSizeMultiplier = isLong ? CRAMPED_TEXT_SCALE : undefined;
  const figureVariant = isLong ? 'smallAmount' : 'figure';
  const variant = unit ? figureVariant : 'body';
  // No line height: it pushes a one-line input's text off centre on iOS.
  const { fontFamily, fontSize } = type[variant];

  return (
    <Field
      {...{ view, errorId, label, caption, style }}
      problem={error?.message}
      below={visit !== 'never' && suggest?.(value)}
    >
      <View
        style={[
          useInputBox(visit === 'now', invalid),
          unit && styles.figureBox,
          unit && !unit.leads && styles.signLast,
        ]}
      >
        {unit && (
          <Text
            aria-hidden
            variant={variant}
            tone="soft"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.sign}
          >
            {unit.sign}
          </Text>
        )}
        <TextInput
          {...inputProps}
          {...(!inputProps.multiline && {
            returnKeyType: next ? 'next' : 'done',
            submitBehavior: 'submit',
            // react-native-web knows only the older name.
            blurOnSubmit: false,
            onSubmitEditing: onReturn,
            autoCorrect: false,
          })}
          ref={input}
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={invalid ? errorId : undefined}
          autoComplete="off"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          // Off once focused, or Android would select everything again when the input resizes.
          selectTextOnFocus={isTypedOver && Platform.OS !== 'web' && visit !== 'now'}
          keyboardAppearance={useScheme()}
          placeholderTextColor={palette.soft}
          cursorColor={palette.accent}
          value={value}
          onChangeText={onChange}
          onFocus={({ target }) => {
            // react-native-web selects a moment later, which can swallow the first digit typed.
            if (isTypedOver && Platform.OS === 'web')
              (target as unknown as HTMLInputElement).select();
            setVisit('now');
            reveal();
          }}
          onBlur={() => {
            setVisit('earlier');
            release();
            onBlur();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: palette.ink },
          ]}
        />
      </View>
    </Field>
  );
}

export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { money } = useFormats();
  return (
    <TextField
      {...props}
      keyboardType="decimal-pad"
      unit={{ sign: money.symbol, leads: money.symbolLeads }}
    />
  );
}

const styles = StyleSheet.create({
  figureBox: { minHeight: size.amountBox, gap: space.hair },
  signLast: { flexDirection: 'row-reverse' },
  sign: { flexShrink: 0 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.notesBox, paddingVertical: space.md, textAlignVertical: 'top' },
});
