import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { CoachStatus } from '@/lib/coach/tip';

import { OverlayPill, OverlayText } from './overlay';

function Indicator({ icon, label, isGood }: { icon: IconName; label: string; isGood: boolean }) {
  return (
    <OverlayPill>
      <Icon name={icon} size={15} color={isGood ? 'success' : 'warning'} />
      <OverlayText variant="secondary" weight="semibold" className="shrink">
        {label}
      </OverlayText>
    </OverlayPill>
  );
}

export function CoachIndicators({ status, isStacked }: { status: CoachStatus; isStacked: boolean }) {
  const { t } = useI18n();
  const { light, framing, sound } = status;
  const framingKey = framing === 'good' || framing === 'unknown' ? framing : 'adjust';
  return (
    <View className={isStacked ? 'items-start gap-1.5' : 'min-h-8 flex-row flex-wrap justify-center gap-2'}>
      {light && <Indicator icon="sunny" label={t(`recorder.light.${light}`)} isGood={light === 'good'} />}
      {framing && <Indicator icon="scan" label={t(`recorder.framing.${framingKey}`)} isGood={framing === 'good'} />}
      {sound && <Indicator icon="mic" label={t(`recorder.sound.${sound}`)} isGood={sound === 'good'} />}
    </View>
  );
}
