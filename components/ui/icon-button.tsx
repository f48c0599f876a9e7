import type { ColorName } from '@/constants/design-tokens';

import { BUTTON_VARIANTS } from './button';
import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** Omit it for a bare icon. */
  variant?: keyof typeof BUTTON_VARIANTS;
  color?: ColorName;
  size?: 'regular' | 'large';
  /** Makes the button a toggle that announces this state. */
  isChecked?: boolean;
  disabled?: boolean;
  className?: string;
  onPress(): void;
}

export function IconButton({
  icon,
  variant,
  color,
  size = 'regular',
  isChecked,
  className,
  ...props
}: IconButtonProps) {
  const appearance = variant && BUTTON_VARIANTS[variant];
  const sizeClassName = size === 'large' ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        sizeClassName,
        appearance?.className,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={size === 'large' ? 28 : 22} color={color ?? appearance?.color} />
    </Touchable>
  );
}
