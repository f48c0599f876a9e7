import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, mergeClassNames, Section, SegmentedControl, SliderField } from '@/components/ui';
import type { Take } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { formatTimecode } from '@/shared/format';
import { ASPECT_RATIOS } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import { ComparePane } from './compare-pane';
import { useComparisonPlayback } from './use-comparison-playback';

const PANE_INDEXES = [0, 1] as const;
export type PaneIndex = (typeof PANE_INDEXES)[number];

interface ComparisonProps {
  takes: [Take, Take];
  onChangeTake(paneIndex: PaneIndex): void;
}

export function Comparison({ takes, onChangeTake }: ComparisonProps) {
  const { t } = useI18n();
  const playback = useComparisonPlayback(takes);
  const { positionSec, durationSec, isPlaying } = playback;
  const hasPortraitTake = takes.some(({ width, height }) => height > width);
  const [showsWholePicture, setShowsWholePicture] = useState(hasPortraitTake);
  // Uncropped landscape takes would be tiny in two columns.
  const isStacked = showsWholePicture && !hasPortraitTake;
  useScreenAwake(isPlaying);
  return (
    <>
      <View className={mergeClassNames('grow gap-2', isStacked ? 'justify-center' : 'flex-row items-center')}>
        {PANE_INDEXES.map((index) => (
          <ComparePane
            key={index}
            take={takes[index]}
            player={playback.players[index]}
            aspectRatio={ASPECT_RATIOS[hasPortraitTake ? '9:16' : '4:5']}
            isAudible={playback.audibleIndex === index}
            isStacked={isStacked}
            showsWholePicture={showsWholePicture}
            onChangeTake={() => onChangeTake(index)}
          />
        ))}
      </View>
      <Section title={t('takes.compare.sound')}>
        <SegmentedControl
          label={t('takes.compare.sound')}
          options={PANE_INDEXES.map((index) => ({ value: index, label: takes[index].label }))}
          value={playback.audibleIndex}
          onChange={playback.setAudibleIndex}
        />
      </Section>
      <View className="pt-2" style={{ direction: 'ltr' }}>
        <SliderField
          label={t('takes.compare.position')}
          value={positionSec}
          formattedValue={`${formatTimecode(positionSec * SECOND_MS)} / ${formatTimecode(durationSec * SECOND_MS)}`}
          min={0}
          max={durationSec}
          step={0}
          onChange={playback.seek}
        />
        <View className="flex-row items-center justify-center gap-6">
          <IconButton
            variant="secondary"
            icon="play-skip-back"
            label={t('takes.compare.restart')}
            onPress={() => playback.seek(0)}
          />
          <IconButton
            variant="accent"
            size="large"
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'common.action.pause' : 'common.action.play')}
            onPress={isPlaying ? playback.pause : playback.play}
          />
          <IconButton
            variant="secondary"
            icon={showsWholePicture ? 'expand-outline' : 'contract-outline'}
            label={t(showsWholePicture ? 'takes.compare.fill' : 'takes.compare.showWhole')}
            onPress={() => setShowsWholePicture(!showsWholePicture)}
          />
        </View>
      </View>
    </>
  );
}
