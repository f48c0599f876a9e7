import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_CLASS_NAME, Icon, ListRow, mergeClassNames, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { SubtitleCue } from '@/lib/draft/draft';
import { formatPreciseTimecode } from '@/lib/export-job/frame-time';
import { getCueWarning } from '@/lib/subtitles/cue-limits';

import type { SubtitleTrack } from './use-subtitle-track';

const MAX_WINDOW_HEIGHT_FRACTION = 0.6;
const ESTIMATED_ROW_HEIGHT = 60;

function CueRow({ cue, onPress }: { cue: SubtitleCue; onPress(): void }) {
  const { t, formatFacts } = useI18n();
  const warning = getCueWarning(cue);
  const times = `${formatPreciseTimecode(cue.startMs)} – ${formatPreciseTimecode(cue.endMs)}`;
  return (
    <ListRow
      title={cue.text}
      subtitle={formatFacts([times, warning && t(`editor.cue.warning.${warning}`)])}
      trailing={warning && <Icon name="warning" size={18} color="warning" />}
      onPress={onPress}
    />
  );
}

function RowDivider() {
  return <View className="h-px bg-border" />;
}

interface CueListSheetProps {
  track: SubtitleTrack;
  onSelect(index: number): void;
  onClose(): void;
}

export function CueListSheet({ track, onSelect, onClose }: CueListSheetProps) {
  const { t } = useI18n();
  const window = useWindowDimensions();
  const { cues } = track;
  const [contentHeight, setContentHeight] = useState(cues.length * ESTIMATED_ROW_HEIGHT);
  const height = Math.min(window.height * MAX_WINDOW_HEIGHT_FRACTION, contentHeight);

  function selectCue(cue: SubtitleCue, index: number) {
    track.selectTime(cue.startMs);
    onSelect(index);
  }

  return (
    <Sheet title={t('exporting.subtitles.count', { count: cues.length })} onClose={onClose}>
      <View className={mergeClassNames(CARD_CLASS_NAME, 'overflow-hidden')}>
        <View style={{ height }}>
          <FlashList
            nestedScrollEnabled
            data={cues}
            ItemSeparatorComponent={RowDivider}
            onContentSizeChange={(_width, newHeight) => newHeight > 0 && setContentHeight(newHeight)}
            renderItem={({ item, index }) => <CueRow cue={item} onPress={() => selectCue(item, index)} />}
          />
        </View>
      </View>
    </Sheet>
  );
}
