import { Icon, Text, Touchable, type IconName } from '@/components/ui';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a tab. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** An icon above its label. A row of them shares its width equally. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel = label,
  isSelected,
  disabled,
  onPress,
}: ToolButtonProps) {
  const isTab = isSelected !== undefined;
  const color = isSelected ? 'accentText' : isTab ? 'textMuted' : 'text';
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      aria-selected={isSelected}
      label={accessibilityLabel}
      disabled={disabled}
      className="min-h-12 flex-1 items-center justify-center gap-0.5 px-0.5"
      onPress={onPress}
    >
      <Icon name={icon} size={isTab ? 24 : 20} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}
