import type { ReactNode } from 'react';

import { mergeClassNames, Touchable } from '@/components/ui';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  className?: string;
  onPress(): void;
  children: ReactNode;
}

/** A radio button that shows a picture of its option. A row of them shares its width equally. */
export function OptionTile({ isSelected, className, ...props }: OptionTileProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={mergeClassNames(
        'flex-1 justify-center overflow-hidden rounded-xl border-2',
        isSelected ? 'border-accent' : 'border-transparent',
        className,
      )}
      {...props}
    />
  );
}
