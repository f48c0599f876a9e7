import { View } from 'react-native';

import { useI18n } from '@/hooks/use-i18n';
import { getMeterFraction } from '@/lib/coach/mic-check';

const SEGMENT_COUNT = 30;
/** The segments from -12 dBFS and from -4 dBFS up. */
const FIRST_WARNING_SEGMENT = 24;
const FIRST_DANGER_SEGMENT = 28;
const MIN_SEGMENT_HEIGHT = 14;
const SEGMENT_HEIGHT_STEP = 1.2;

function getSegmentClassName(index: number): string {
  if (index >= FIRST_DANGER_SEGMENT) return 'bg-danger';
  return index >= FIRST_WARNING_SEGMENT ? 'bg-accent' : 'bg-success';
}

export function LevelMeter({ levelDb }: { levelDb: number }) {
  const { t } = useI18n();
  const litCount = Math.round(getMeterFraction(levelDb) * SEGMENT_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('recorder.mic.level')}
      aria-valuemin={0}
      aria-valuemax={SEGMENT_COUNT}
      aria-valuenow={litCount}
      className="flex-row items-end gap-1"
      style={{ direction: 'ltr' }}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          className={`flex-1 rounded-full ${getSegmentClassName(index)}`}
          style={{ height: MIN_SEGMENT_HEIGHT + index * SEGMENT_HEIGHT_STEP, opacity: index < litCount ? 1 : 0.2 }}
        />
      ))}
    </View>
  );
}
