import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { ScrollView, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { useDeleteTake } from '@/app/takes';
import { Badge, Button, Header, Notice, Screen } from '@/components/ui';
import { getOrCreateDraftId } from '@/db/drafts';
import type { Take } from '@/db/schema';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { FittedVideo } from './fitted-video';
import { LabeledAction } from './labeled-action';
import type { Shot } from './use-shot';

const END_TOLERANCE_SEC = 0.1;

interface TakeReviewProps {
  take: Take;
  shot: Shot;
  wasInterrupted: boolean;
  /** Returns to the camera. */
  onDone(): void;
}

/** Offers Play, Retake, Edit and Keep. The take is already saved, so leaving the screen keeps it. */
export function TakeReview({ take, shot: { maxDurationMs, orientation }, wasInterrupted, onDone }: TakeReviewProps) {
  const { t } = useI18n();
  const { database, files } = useServices();
  const navigation = useRootNavigation();
  const reportError = useErrorReporter();
  const deletion = useMutation({ mutationFn: useDeleteTake(), onSuccess: onDone, onError: reportError });
  const player = useVideoPlayer(files.getUri(take.filePath));
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const durationMs = take.durationSec * SECOND_MS;
  const isLandscape = orientation === 'landscape';

  function togglePlayback() {
    if (isPlaying) return player.pause();
    if (player.duration - player.currentTime < END_TOLERANCE_SEC) player.replay();
    player.play();
  }

  function keepTake() {
    showToast({ message: t('recorder.review.kept', { label: take.label }), tone: 'success' });
    onDone();
  }

  function openEditor() {
    navigation.dispatch(StackActions.replace('Editor', { draftId: getOrCreateDraftId(database, take) }));
  }

  async function confirmRetake() {
    const isConfirmed = await requestConfirmation({
      title: t('takes.deleteTitle', { label: take.label }),
      message: t('recorder.review.retakeMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(take);
  }

  return (
    <Screen
      isAlwaysDark
      isScrollable={false}
      header={
        <Header
          leading="close"
          title={take.label}
          trailing={<Badge className="me-2" label={formatTimecode(durationMs)} />}
        />
      }
    >
      <View className={`flex-1 gap-3 px-4 pb-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <FittedVideo player={player} aspectRatio={take.width / take.height} hasControls={isPlaying} />
        <ScrollView
          alwaysBounceVertical={false}
          className={isLandscape ? 'w-64 grow-0' : 'grow-0'}
          contentContainerClassName="grow justify-center gap-3"
        >
          {wasInterrupted && <Notice tone="warning" message={t('recorder.review.interrupted')} />}
          {!wasInterrupted && maxDurationMs !== null && durationMs > maxDurationMs && (
            <Notice tone="warning" message={t('recorder.review.overLimit', { limit: formatTimecode(maxDurationMs) })} />
          )}
          <View className="flex-row items-start justify-around gap-2">
            <LabeledAction
              icon={isPlaying ? 'pause' : 'play'}
              label={isPlaying ? t('common.action.pause') : t('common.action.play')}
              onPress={togglePlayback}
            />
            <LabeledAction
              icon="refresh"
              label={t('recorder.review.retake')}
              disabled={deletion.isPending}
              onPress={confirmRetake}
            />
            <LabeledAction
              icon="cut-outline"
              label={t('common.action.edit')}
              disabled={deletion.isPending}
              onPress={openEditor}
            />
          </View>
          <Button icon="checkmark" label={t('recorder.review.keep')} onPress={keepTake} />
        </ScrollView>
      </View>
    </Screen>
  );
}
