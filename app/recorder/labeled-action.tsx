import { Icon, Touchable, type IconName } from '@/components/ui';

import { OverlayText } from './overlay';

interface LabeledActionProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress(): void;
}

/** An icon above its label. */
export function LabeledAction({ icon, label, isActive, onPress }: LabeledActionProps) {
  const color = isActive ? 'accent' : 'onScrim';
  return (
    <Touchable label={label} className="min-h-14 min-w-14 shrink items-center gap-1 pt-1" onPress={onPress}>
      <Icon name={icon} size={24} color={color} />
      <OverlayText variant="secondary" weight="medium" color={color} className="text-center">
        {label}
      </OverlayText>
    </Touchable>
  );
}
