import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from './class-names';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  /** `scale` suits buttons and cards; `highlight` suits rows, which fill their card. */
  feedback?: 'scale' | 'highlight';
  onPress(): void;
}

const FEEDBACK_CLASS_NAMES = {
  scale: 'scale-100 active:scale-[0.97] active:opacity-80',
  highlight: 'bg-transparent active:bg-surfaceMuted',
};

/** The base of every control: a role, a label, pressed feedback and a light haptic. */
export function Touchable({ label, feedback = 'scale', className, onPress, ...props }: TouchableProps) {
  function handlePress() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
    onPress();
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClassNames(FEEDBACK_CLASS_NAMES[feedback], props.disabled && 'opacity-40', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
