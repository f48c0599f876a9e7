import type { IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { selectTip, type CoachStatus, type Tip } from '@/lib/coach/tip';

import { OverlayCard } from './overlay';
import type { Shot } from './use-shot';

const TIP_ICONS: Record<Tip, IconName> = {
  dark: 'bulb-outline',
  backlit: 'sunny-outline',
  offCenter: 'swap-horizontal',
  tooClose: 'contract-outline',
  tooHigh: 'arrow-up',
  tooLow: 'arrow-down',
  unknown: 'scan-outline',
  clipped: 'volume-high-outline',
  quiet: 'volume-low-outline',
  noisy: 'ear-outline',
  ready: 'checkmark-circle-outline',
};

interface CoachTipProps {
  shot: Shot;
  status: CoachStatus;
  isAnnounced: boolean;
}

/** Shows the one thing to fix next. Turning the phone comes first, since it changes everything else. */
export function CoachTip({ shot, status, isAnnounced }: CoachTipProps) {
  const { t } = useI18n();
  if (shot.shouldTurnPhone) {
    const orientation = shot.orientation === 'portrait' ? 'landscape' : 'portrait';
    return (
      <OverlayCard
        icon={`phone-${orientation}-outline`}
        title={t(`recorder.turn.${orientation}`)}
        message={t('recorder.turn.message', { ratio: shot.ratio })}
        isAnnounced={isAnnounced}
      />
    );
  }
  const tip = selectTip(status);
  if (!tip) return null;
  return (
    <OverlayCard
      icon={TIP_ICONS[tip]}
      iconColor={tip === 'ready' ? 'success' : 'accent'}
      title={t(`recorder.tip.${tip}.title`)}
      message={t(`recorder.tip.${tip}.message`)}
      footnote={t('recorder.indicative')}
      isAnnounced={isAnnounced}
    />
  );
}
