import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useI18n } from '@/hooks/use-i18n';
import { useSliderEvents } from '@/hooks/use-slider-events';
import { useTheme } from '@/hooks/use-theme';
import { SILENCE_DB_RANGE } from '@/lib/rehearsal/settings';
import { getMeterFraction } from '@/lib/rehearsal/silence-detector';

import type { MicrophoneMonitor } from './microphone-monitor';
import { useLevelListener } from './use-microphone';

const CHUNK_DURATION_MS = 100;

interface ThresholdSliderProps {
  monitor: MicrophoneMonitor;
  isListening: boolean;
  silenceDb: number;
  onChange(silenceDb: number): void;
}

/** The threshold's marker on top of the live level, which moves without a React render. */
export function ThresholdSlider({ monitor, isListening, silenceDb, onChange }: ThresholdSliderProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const sliderEvents = useSliderEvents({ onChangeEnd: onChange });
  const fraction = useSharedValue(0);
  useLevelListener(monitor, (levelDb) =>
    fraction.set(withTiming(getMeterFraction(levelDb), { duration: CHUNK_DURATION_MS })),
  );
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: isListening ? fraction.get() : 0 }] }));
  return (
    <View style={{ direction: 'ltr' }} className="justify-center">
      <View className="absolute inset-x-0 h-1.5 overflow-hidden rounded-full bg-border">
        <Animated.View style={[{ flex: 1, backgroundColor: colors.success, transformOrigin: 'left' }, levelStyle]} />
      </View>
      <Slider
        accessibilityLabel={t('rehearsal.detector.threshold')}
        aria-valuenow={silenceDb}
        value={silenceDb}
        minimumValue={SILENCE_DB_RANGE.min}
        maximumValue={SILENCE_DB_RANGE.max}
        step={SILENCE_DB_RANGE.step}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={colors.text}
        style={{ height: 44 }}
        {...sliderEvents}
      />
    </View>
  );
}
