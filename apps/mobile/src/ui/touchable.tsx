import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.65 };

/** The base of every control: a button unless given another role, and visibly pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  // On the web only buttons answer the space bar by themselves; switches, tabs and radios must too.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || role === 'button' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...keyboard}
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
