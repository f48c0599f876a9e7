import { View } from 'react-native';

import { Button, Card, Notice, Sheet, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import type { MicCheckResult } from '@/lib/coach/mic-check';

import { LevelMeter } from './level-meter';
import { MicCheckSteps } from './mic-check-steps';
import { useMicCheck } from './use-mic-check';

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
  const isGood = status === 'good';
  const title = t(isGood ? 'recorder.sound.good' : `recorder.tip.${status}.title`);
  const message = t(isGood ? 'recorder.mic.good' : `recorder.tip.${status}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <Notice
        tone={isGood ? 'success' : 'warning'}
        icon={isGood ? 'checkmark-circle-outline' : undefined}
        title={title}
        message={message}
      />
      <Card>
        <LevelMeter levelDb={peakDb} />
        <View className="flex-row flex-wrap gap-3">
          <LevelFigure label={t('recorder.mic.peak')} levelDb={peakDb} />
          <LevelFigure label={t('recorder.mic.noiseFloor')} levelDb={noiseFloorDb} />
        </View>
      </Card>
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
  return (
    <Sheet title={t('recorder.mic.title')} onClose={onClose}>
      {check.isRunning && (
        <>
          <MicCheckSteps elapsedMs={check.elapsedMs} />
          <Card>
            <LevelMeter levelDb={check.levelDb} />
          </Card>
        </>
      )}
      {!check.isRunning && !result && (
        <>
          <MicCheckSteps elapsedMs={null} />
          <Text variant="secondary" color="textMuted" className="text-center">
            {t('recorder.mic.intro')}
          </Text>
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
