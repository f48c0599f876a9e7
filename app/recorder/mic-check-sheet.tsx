import { View } from 'react-native';

import { Button, Card, Notice, ProgressBar, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { getMeterFraction, type MicCheckResult } from '@/lib/coach/mic-check';

import { useMicCheck } from './use-mic-check';

const SEGMENT_COUNT = 30;
/** The segments from -12 dBFS and from -4 dBFS up. */
const FIRST_WARNING_SEGMENT = 24;
const FIRST_DANGER_SEGMENT = 28;

function getSegmentClassName(index: number, litCount: number): string {
  if (index >= litCount) return 'bg-surfaceMuted';
  if (index >= FIRST_DANGER_SEGMENT) return 'bg-danger';
  return index >= FIRST_WARNING_SEGMENT ? 'bg-accent' : 'bg-success';
}

function LevelMeter({ levelDb }: { levelDb: number | null }) {
  const { t } = useI18n();
  const litCount = levelDb === null ? 0 : Math.round(getMeterFraction(levelDb) * SEGMENT_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('recorder.mic.level')}
      aria-valuemin={0}
      aria-valuemax={SEGMENT_COUNT}
      aria-valuenow={litCount}
      className="h-10 flex-row gap-1"
      style={{ direction: 'ltr' }}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} className={`flex-1 rounded-full ${getSegmentClassName(index, litCount)}`} />
      ))}
    </View>
  );
}

function LevelFigure({ label, levelDb }: { label: string; levelDb: number }) {
  const { t, formatNumber } = useI18n();
  return (
    <View accessible className="grow items-start">
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="title" isTabular>
        {/* Math.round returns -0 just below full scale. */}
        {t('recorder.mic.decibels', { level: formatNumber(Math.round(levelDb) || 0) })}
      </Text>
    </View>
  );
}

function MicCheckReport({ result: { peakDb, noiseFloorDb, status } }: { result: MicCheckResult }) {
  const { t } = useI18n();
  return (
    <>
      <Card>
        <LevelMeter levelDb={peakDb} />
        <View className="flex-row flex-wrap gap-3">
          <LevelFigure label={t('recorder.mic.peak')} levelDb={peakDb} />
          <LevelFigure label={t('recorder.mic.noiseFloor')} levelDb={noiseFloorDb} />
        </View>
      </Card>
      {status === 'good' ? (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={t('recorder.sound.good')}
          message={t('recorder.mic.good')}
        />
      ) : (
        <Notice
          tone="warning"
          title={t(`recorder.tip.${status}.title`)}
          message={t(`recorder.tip.${status}.message`)}
        />
      )}
    </>
  );
}

interface MicCheckSheetProps {
  result: MicCheckResult | null;
  onResult(result: MicCheckResult): void;
  /** Set when the sheet is offered on the way to the first take. */
  onRecord?(): void;
  onClose(): void;
}

export function MicCheckSheet({ result, onResult, onRecord, onClose }: MicCheckSheetProps) {
  const { t } = useI18n();
  const check = useMicCheck(onResult);
  const instruction = check.shouldSpeak ? t('recorder.mic.speak') : t('recorder.mic.staySilent');
  return (
    <Sheet title={t('recorder.mic.title')} onClose={onClose}>
      {check.isRunning && (
        <Card className="gap-5 py-6">
          <Text aria-live="assertive" variant="title" className="text-center">
            {instruction}
          </Text>
          <LevelMeter levelDb={check.levelDb} />
          <ProgressBar label={t('recorder.mic.title')} fraction={check.progress} />
        </Card>
      )}
      {!check.isRunning && !result && (
        <>
          <Text color="textMuted">{t('recorder.mic.intro')}</Text>
          <Card>
            <LevelMeter levelDb={null} />
          </Card>
          <Button icon="mic" label={t('recorder.mic.check')} onPress={check.start} />
          {onRecord && <Button variant="secondary" label={t('recorder.mic.skip')} onPress={onRecord} />}
        </>
      )}
      {!check.isRunning && result && (
        <>
          <MicCheckReport result={result} />
          <Button label={onRecord ? t('recorder.start') : t('common.action.done')} onPress={onRecord ?? onClose} />
          <Button variant="secondary" label={t('recorder.mic.checkAgain')} onPress={check.start} />
        </>
      )}
    </Sheet>
  );
}
