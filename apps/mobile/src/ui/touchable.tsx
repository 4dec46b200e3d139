import { type KeyboardEvent, type ReactElement, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { holdOffSecondTap, isSecondTap } from '../platform/second-tap.ts';
import { Signal } from '../sync/signal.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** If it returns a promise, the control takes no press until that settles. */
  onPress: () => unknown;
  /** For a control that is meant to be tapped in quick succession, as a stepper's is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Any control is about to act. */
export const presses = new Signal();

const PRESSED = { opacity: 0.65 };

/** The base of every control: a button unless given another role, visibly pressed, and safe from a double tap. */
export function Touchable({ role = 'button', style, onPress, repeats, ...props }: TouchableProps): ReactElement {
  // A second press can come before the next render.
  const isActing = useRef(false);
  const [showsActing, setShowsActing] = useState(false);
  const disabled = props.disabled || showsActing;

  function setActing(isOn: boolean): void {
    isActing.current = isOn;
    setShowsActing(isOn);
  }

  function press(event?: GestureResponderEvent): void {
    if (isActing.current || isSecondTap(event)) return;
    if (!repeats) holdOffSecondTap(event);
    presses.emit();
    const action = onPress();
    if (repeats || !(action instanceof Promise)) return;
    setActing(true);
    void action.finally(() => setActing(false));
  }

  // On the web only buttons answer the space bar by themselves; switches, tabs and radios must too.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      {...keyboard}
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
