import { useRef, useState } from 'react';

import { Button, Card, Sheet, SliderField, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { SILENCE_MS_RANGE } from '@/lib/rehearsal/settings';
import { calibrateThreshold } from '@/lib/rehearsal/silence-detector';

import type { MicrophoneMonitor } from './microphone-monitor';
import { ThresholdSlider } from './threshold-slider';
import { useLevelListener } from './use-microphone';
import { useRehearsalSettings, useSettingsUpdate } from './use-script';

/** About two seconds of sound. */
const CALIBRATION_CHUNK_COUNT = 20;

interface DetectorSheetProps {
  projectId: string;
  monitor: MicrophoneMonitor;
  onClose(): void;
}

export function DetectorSheet({ projectId, monitor, onClose }: DetectorSheetProps) {
  const { t, formatNumber } = useI18n();
  const settings = useRehearsalSettings(projectId);
  const updateSettings = useSettingsUpdate(projectId);
  const [silenceMs, setSilenceMs] = useState(settings.silenceMs);
  const [status, setStatus] = useState<'hint' | 'calibrating' | 'calibrated'>('hint');
  const noiseLevelsRef = useRef<number[]>([]);

  useLevelListener(monitor, (levelDb) => {
    if (status !== 'calibrating' || noiseLevelsRef.current.push(levelDb) !== CALIBRATION_CHUNK_COUNT) return;
    updateSettings({ silenceDb: calibrateThreshold(noiseLevelsRef.current) });
    setStatus('calibrated');
  });

  // Speech during the calibration would count as the room's noise.
  useAnnouncement(status === 'calibrated' ? t('rehearsal.detector.calibrated') : undefined);

  function startCalibration() {
    noiseLevelsRef.current = [];
    setStatus('calibrating');
  }

  return (
    <Sheet title={t('rehearsal.detector.options')} onClose={onClose}>
      <Card className="pb-1">
        <SliderField
          label={t('rehearsal.detector.pause')}
          value={silenceMs}
          formattedValue={t('rehearsal.detector.seconds', { seconds: formatNumber(silenceMs / 1000) })}
          {...SILENCE_MS_RANGE}
          onChange={setSilenceMs}
          onChangeEnd={(value) => updateSettings({ silenceMs: value })}
        />
      </Card>
      <Card className="gap-0">
        <Text weight="semibold" className="self-start">
          {t('rehearsal.detector.threshold')}
        </Text>
        <ThresholdSlider
          monitor={monitor}
          isListening
          silenceDb={settings.silenceDb}
          onChange={(value) => updateSettings({ silenceDb: value })}
        />
        <Text variant="secondary" color="textMuted" className="self-start">
          {t(`rehearsal.detector.${status}`)}
        </Text>
        <Button
          variant="secondary"
          icon="mic-outline"
          label={t('rehearsal.detector.calibrate')}
          isLoading={status === 'calibrating'}
          className="mt-3"
          onPress={startCalibration}
        />
      </Card>
    </Sheet>
  );
}
