import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { useDeleteTake, useMissingTakeKinds } from '@/app/takes';
import { Badge, Button, Header, Notice, Screen } from '@/components/ui';
import { getOrCreateDraftId } from '@/db/drafts';
import type { Take } from '@/db/schema';
import { useAnnouncement } from '@/hooks/use-announcement';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { FittedVideo } from './fitted-video';
import type { Shot } from './use-shot';

interface TakeReviewProps {
  take: Take;
  shot: Shot;
  wasInterrupted: boolean;
  /** Returns to the camera. */
  onDone(): void;
}

/** Leads to the other kind of take that the brief still needs, or to Export. Keep already leads to the same kind. */
function AfterTakeButton({ shot, onDone }: Pick<TakeReviewProps, 'shot' | 'onDone'>) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const { projectId } = shot;
  const [missingKind] = useMissingTakeKinds(projectId);
  if (missingKind === shot.kind) return null;
  if (!missingKind) {
    const openExport = () => navigation.popTo('Export', { projectId });
    return <Button size="small" variant="plain" label={t('projects.nextStep.export')} onPress={openExport} />;
  }
  return (
    <Button
      size="small"
      variant="plain"
      label={t(missingKind === 'slate' ? 'projects.nextStep.slate' : 'projects.nextStep.record')}
      onPress={() => {
        shot.choose({ kind: missingKind });
        onDone();
      }}
    />
  );
}

/** Offers Play, Retake, Edit and Keep. The take is already saved, so leaving the screen keeps it. */
export function TakeReview({ take, shot, wasInterrupted, onDone }: TakeReviewProps) {
  const { maxDurationMs, orientation } = shot;
  const { t } = useI18n();
  const { database, files } = useServices();
  const navigation = useRootNavigation();
  const reportError = useErrorReporter();
  const deletion = useMutation({ mutationFn: useDeleteTake(), onSuccess: onDone, onError: reportError });
  const durationMs = take.durationSec * SECOND_MS;
  const isLandscape = orientation === 'landscape';
  const isOverLimit = maxDurationMs !== null && durationMs > maxDurationMs;
  const limitWarning = isOverLimit
    ? t('recorder.review.overLimit', { limit: formatTimecode(maxDurationMs) })
    : undefined;
  const warning = wasInterrupted ? t('recorder.review.interrupted') : limitWarning;
  useAnnouncement(warning);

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
          trailing={
            <Badge className="me-2" tone={isOverLimit ? 'warning' : 'neutral'} label={formatTimecode(durationMs)} />
          }
        />
      }
    >
      <View className={`flex-1 gap-3 px-4 pb-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <FittedVideo uri={files.getUri(take.filePath)} aspectRatio={take.width / take.height} />
        <ScrollView
          alwaysBounceVertical={false}
          className={isLandscape ? 'w-[36%] grow-0' : 'grow-0'}
          contentContainerClassName="grow justify-center gap-3"
        >
          {warning && <Notice tone="warning" message={warning} />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              size="small"
              variant="secondary"
              icon="refresh"
              label={t('recorder.review.retake')}
              disabled={deletion.isPending}
              className="grow px-3"
              onPress={confirmRetake}
            />
            <Button
              size="small"
              variant="secondary"
              icon="cut-outline"
              label={t('common.action.edit')}
              disabled={deletion.isPending}
              className="grow px-3"
              onPress={openEditor}
            />
          </View>
          <Button icon="checkmark" label={t('recorder.review.keep')} onPress={keepTake} />
          {!deletion.isPending && <AfterTakeButton shot={shot} onDone={onDone} />}
        </ScrollView>
      </View>
    </Screen>
  );
}
