import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { CoachStatus } from '@/lib/coach/tip';

import { OverlayPill, OverlayText } from './overlay';

const LAYOUT_CLASS_NAMES = {
  row: 'min-h-8 flex-row flex-wrap justify-center gap-2',
  column: 'items-start gap-1.5',
  compact: 'flex-row flex-wrap gap-1.5',
};

interface IndicatorProps {
  icon: IconName;
  label: string;
  isGood: boolean;
  isCompact: boolean;
}

function Indicator({ icon, label, isGood, isCompact }: IndicatorProps) {
  return (
    <OverlayPill accessible role="img" aria-label={label}>
      <Icon name={icon} size={15} color={isGood ? 'success' : 'warning'} />
      {!(isCompact && isGood) && (
        <OverlayText variant="secondary" weight="semibold" className="shrink">
          {label}
        </OverlayText>
      )}
    </OverlayPill>
  );
}

interface CoachIndicatorsProps {
  status: CoachStatus;
  /** `compact` labels only the problems, which leaves the face uncovered below a prompt. */
  layout: keyof typeof LAYOUT_CLASS_NAMES;
}

export function CoachIndicators({ status: { light, framing, sound }, layout }: CoachIndicatorsProps) {
  const { t } = useI18n();
  const framingKey = framing === 'good' || framing === 'unknown' ? framing : 'adjust';
  const isCompact = layout === 'compact';
  return (
    <View className={LAYOUT_CLASS_NAMES[layout]}>
      {light && (
        <Indicator icon="sunny" label={t(`recorder.light.${light}`)} isGood={light === 'good'} isCompact={isCompact} />
      )}
      {framing && (
        <Indicator
          icon="scan"
          label={t(`recorder.framing.${framingKey}`)}
          isGood={framing === 'good'}
          isCompact={isCompact}
        />
      )}
      {sound && (
        <Indicator icon="mic" label={t(`recorder.sound.${sound}`)} isGood={sound === 'good'} isCompact={isCompact} />
      )}
    </View>
  );
}
