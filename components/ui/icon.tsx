import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the reading direction. Media controls keep their direction. */
const MIRRORED_ICONS: IconName[] = [
  'chevron-back',
  'chevron-forward',
  'arrow-back',
  'arrow-forward',
  'log-out-outline',
  'open-outline',
  'paper-plane',
  'paper-plane-outline',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useI18n().direction === 'rtl' && MIRRORED_ICONS.includes(name);
  const style = isMirrored && { transform: [{ scaleX: -1 }] };
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
