import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

import { BoxText, useInputBox } from './Field';

interface Props {
  label: string;
  text: string;
  isInvalid?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  text,
  isInvalid = false,
  hasChevron,
  onPress,
}: Props): ReactNode {
  const valueId = `${label}-value`;
  return (
    <Tappable
      aria-label={label}
      {...(Platform.OS === 'web' ? { 'aria-describedby': valueId } : { 'aria-valuetext': text })}
      style={useInputBox(false, isInvalid)}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <BoxText id={valueId}>{text}</BoxText>
      {hasChevron && <Icon name="chevron-down" scale="smallIcon" />}
    </Tappable>
  );
}
