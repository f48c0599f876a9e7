import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SizedVideoView } from '@/components/sized-video-view';
import { Card, Icon, mergeClassNames, Notice, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { clamp } from '@/lib/math';
import type { Note, VideoNotes } from '@/shared/api/notes';
import { formatTimecode } from '@/shared/format';
import { ASPECT_RATIOS } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

/** Each tap makes a new object, so that tapping the same note again seeks again. */
export interface NoteSelection {
  videoId?: string;
  note?: Note;
}

interface NotePlayerProps extends Pick<VideoNotes, 'video' | 'notes'> {
  selection: NoteSelection;
  onSelectNote(note: Note): void;
  onRetry(): void;
}

function pauseAtTime(player: VideoPlayer, atMs: number): void {
  player.pause();
  player.currentTime = atMs / SECOND_MS;
}

/** A video with a marker for each note. It pauses on the frame of the selected note. */
export function NotePlayer({ video, notes, selection, onSelectNote, onRetry }: NotePlayerProps) {
  const { t } = useI18n();
  const player = useVideoPlayer(video.playbackUrl, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const currentMs = (useEvent(player, 'timeUpdate')?.currentTime ?? 0) * SECOND_MS;
  const appliedSelectionRef = useRef<NoteSelection>(null);

  // A player ignores a seek until it has loaded, and it becomes ready again after each pause for buffering.
  useEffect(() => {
    if (status !== 'readyToPlay' || appliedSelectionRef.current === selection) return;
    appliedSelectionRef.current = selection;
    if (selection.note && selection.videoId === video.id) pauseAtTime(player, selection.note.atMs);
  }, [player, status, selection, video.id]);

  if (status === 'error') {
    const action = { label: t('common.action.retry'), onPress: onRetry };
    return <Notice tone="danger" message={t('common.error.playback')} action={action} />;
  }

  const durationMs = video.durationSec * SECOND_MS;
  const getOffset = (atMs: number) => `${100 * clamp(atMs / durationMs, 0, 1)}%` as const;
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <SizedVideoView
        player={player}
        aspectRatio={ASPECT_RATIOS[video.ratio]}
        maxWindowHeightFraction={MAX_WINDOW_HEIGHT_FRACTION}
      />
      <View className="flex-row items-center gap-4 px-3.5" style={{ direction: 'ltr' }}>
        <Text variant="secondary" weight="semibold" isTabular>
          {formatTimecode(currentMs)}
        </Text>
        <View className="h-12 flex-1 justify-center">
          <View className="h-1 rounded-full bg-border">
            <View className="h-1 rounded-full bg-textMuted" style={{ width: getOffset(currentMs) }} />
          </View>
          {notes.map((note) => {
            const isSelected = note.id === selection.note?.id;
            return (
              <View key={note.id} className="absolute -ml-[22px]" style={{ left: getOffset(note.atMs) }}>
                <Touchable
                  label={t('rooms.notes.marker', { time: formatTimecode(note.atMs) })}
                  className="h-11 w-11 items-center justify-center"
                  onPress={() => onSelectNote(note)}
                >
                  <View
                    className={mergeClassNames(
                      'items-center justify-center rounded-full border-2 border-surface bg-accent',
                      isSelected ? 'h-7 w-7' : 'h-4 w-4',
                    )}
                  >
                    {isSelected && <Icon name="chatbubble" size={12} color="onAccent" />}
                  </View>
                </Touchable>
              </View>
            );
          })}
        </View>
        <Text variant="secondary" color="textMuted" isTabular>
          {formatTimecode(durationMs)}
        </Text>
      </View>
    </Card>
  );
}
