import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ApiQueryPlaceholder, ApiRefreshNotice } from '@/components/api-query-state';
import { EmptyState, Header, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import type { Note, VideoNotes } from '@/shared/api/notes';

import { NotePlayer, type NoteSelection } from './note-player';
import { NoteRow } from './note-row';
import { NotesIllustration } from './notes-illustration';
import { Poster } from './poster';
import { RefreshableList } from './refreshable-list';
import { formatVideoTitle } from './video-title';

/** A row without a note is the heading of its video. */
type InboxRow = { group: VideoNotes; note?: Note };

function VideoHeading({ group: { video, roomTitle, notes } }: InboxRow) {
  const { t, formatFacts } = useI18n();
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <Poster video={video} className="h-9 w-14 rounded-lg" />
      <View className="flex-1 items-start">
        <Text role="heading" weight="semibold" className="max-w-full">
          {formatVideoTitle(video)}
        </Text>
        <Text variant="secondary" color="textMuted" className="max-w-full">
          {formatFacts([roomTitle, t('rooms.notes.count', { count: notes.length })])}
        </Text>
      </View>
    </View>
  );
}

export function NotesInboxScreen({ route }: ScreenProps<'NotesInbox'>) {
  const { t } = useI18n();
  const initialVideoId = route.params?.videoId;
  const notesQuery = useApiQuery('listNotes', {});
  const [selection, setSelection] = useState<NoteSelection>({ videoId: initialVideoId });
  const [retryCount, setRetryCount] = useState(0);
  const allGroups = notesQuery.data?.videos ?? [];
  const groups = [
    ...allGroups.filter(({ video }) => video.id === initialVideoId),
    ...allGroups.filter(({ video }) => video.id !== initialVideoId),
  ];
  const playerGroup = groups.find(({ video }) => video.id === selection.videoId) ?? groups[0];
  const header = <Header title={t('rooms.notes.title')} />;

  if (!playerGroup) {
    return (
      <Screen header={header}>
        <ApiRefreshNotice query={notesQuery} />
        {notesQuery.data ? (
          <EmptyState
            illustration={<NotesIllustration />}
            title={t('rooms.notes.emptyTitle')}
            message={t('rooms.notes.emptyMessage')}
          />
        ) : (
          <ApiQueryPlaceholder query={notesQuery} />
        )}
      </Screen>
    );
  }

  async function reloadPlayer() {
    // The playback URL may have expired.
    await notesQuery.refetch();
    setRetryCount(retryCount + 1);
  }

  const { video } = playerGroup;
  const rows: InboxRow[] = groups.flatMap((group) => [{ group }, ...group.notes.map((note) => ({ group, note }))]);
  return (
    <Screen header={header} isScrollable={false}>
      <View className="gap-3 px-4 pb-2 pt-1">
        <ApiRefreshNotice query={notesQuery} />
        <NotePlayer
          key={`${video.playbackUrl} ${retryCount}`}
          video={video}
          notes={playerGroup.notes}
          selection={selection}
          onSelectNote={(note) => setSelection({ videoId: video.id, note })}
          onRetry={reloadPlayer}
        />
      </View>
      <RefreshableList
        data={rows}
        keyExtractor={({ group, note }) => note?.id ?? group.video.id}
        getItemType={({ note }) => (note ? 'note' : 'heading')}
        renderItem={({ item: { group, note } }) =>
          note ? (
            <NoteRow
              note={note}
              isSelected={note.id === selection.note?.id}
              onPress={() => setSelection({ videoId: group.video.id, note })}
            />
          ) : (
            <VideoHeading group={group} />
          )
        }
      />
    </Screen>
  );
}
