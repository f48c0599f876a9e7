import { View } from 'react-native';

import { Icon, mergeClassNames, ProgressBar, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { MIC_CHECK_DURATION_MS, MIC_CHECK_SILENCE_MS } from '@/lib/coach/mic-check';

interface StepProps {
  icon: IconName;
  label: string;
  startMs: number;
  endMs: number;
  /** Null before the check starts. */
  elapsedMs: number | null;
}

/** The current step is filled, so that it is recognisable from across a room. */
function Step({ icon, label, startMs, endMs, elapsedMs }: StepProps) {
  const fraction = ((elapsedMs ?? 0) - startMs) / (endMs - startMs);
  const isDone = fraction >= 1;
  const isCurrent = elapsedMs !== null && fraction >= 0 && !isDone;
  return (
    <View
      className={mergeClassNames(
        'flex-1 gap-3 rounded-card border p-3',
        isCurrent ? 'border-accent bg-accent/15' : 'border-border bg-surface',
      )}
    >
      <View
        className={mergeClassNames(
          'h-16 w-16 items-center justify-center self-center rounded-full',
          isCurrent ? 'bg-accent' : 'bg-accent/15',
        )}
      >
        <Icon name={isDone ? 'checkmark' : icon} size={30} color={isCurrent ? 'onAccent' : 'accentText'} />
      </View>
      <View className="grow justify-center">
        <Text weight="semibold" maxFontSizeMultiplier={1.4} className="text-center">
          {label}
        </Text>
      </View>
      {elapsedMs !== null && <ProgressBar label={label} fraction={fraction} />}
    </View>
  );
}

/** The two parts of the check. Neither is announced, since the microphone would measure the screen reader. */
export function MicCheckSteps({ elapsedMs }: Pick<StepProps, 'elapsedMs'>) {
  const { t } = useI18n();
  return (
    <View className="flex-row gap-3">
      <Step
        icon="volume-mute"
        label={t('recorder.mic.staySilent')}
        startMs={0}
        endMs={MIC_CHECK_SILENCE_MS}
        elapsedMs={elapsedMs}
      />
      <Step
        icon="megaphone"
        label={t('recorder.mic.speak')}
        startMs={MIC_CHECK_SILENCE_MS}
        endMs={MIC_CHECK_DURATION_MS}
        elapsedMs={elapsedMs}
      />
    </View>
  );
}
