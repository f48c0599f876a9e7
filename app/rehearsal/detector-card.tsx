import { View } from 'react-native';

import { Card, IconButton, SwitchRow, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';

import { ThresholdSlider } from './threshold-slider';
import type { Rehearsal } from './use-rehearsal';
import { useRehearsalSettings, useSettingsUpdate } from './use-script';

interface DetectorCardProps {
  projectId: string;
  rehearsal: Rehearsal;
  onOpenOptions(): void;
}

export function DetectorCard({ projectId, rehearsal, onOpenOptions }: DetectorCardProps) {
  const { t } = useI18n();
  const { isDetectorEnabled, silenceDb } = useRehearsalSettings(projectId);
  const updateSettings = useSettingsUpdate(projectId);
  // In a short window the script needs the hint's space. The options sheet repeats it.
  const showsHint = !useWindowClass().isShort;
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <SwitchRow
        title={t('rehearsal.detector.title')}
        value={isDetectorEnabled}
        onChange={(value) => updateSettings({ isDetectorEnabled: value })}
      />
      {isDetectorEnabled && (
        <View className={`-mt-3 flex-row items-start gap-2 pe-2 ps-3.5 ${showsHint ? 'pb-3' : ''}`}>
          <View className="flex-1">
            <ThresholdSlider
              monitor={rehearsal.monitor}
              isListening={rehearsal.isListening}
              silenceDb={silenceDb}
              onChange={(value) => updateSettings({ silenceDb: value })}
            />
            {showsHint && (
              <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3} className="-mt-1.5 self-start">
                {t('rehearsal.detector.hint')}
              </Text>
            )}
          </View>
          <IconButton
            icon="options-outline"
            color="textMuted"
            label={t('rehearsal.detector.options')}
            onPress={onOpenOptions}
          />
        </View>
      )}
    </Card>
  );
}
