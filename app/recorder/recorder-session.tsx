import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState, Notice, Text } from '@/components/ui';
import { listTakes } from '@/db/takes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useTheme } from '@/hooks/use-theme';
import type { MicCheckResult } from '@/lib/coach/mic-check';
import type { Camera } from '@/services/capture/types';

import { CameraStage } from './camera-stage';
import { MessageScreen } from './message-screen';
import { MicCheckSheet } from './mic-check-sheet';
import { OptionsSheet } from './options-sheet';
import type { RecorderRoutes } from './routes';
import { TakeReview } from './take-review';
import { useLens } from './use-lens';
import { useRecording } from './use-recording';
import { useShot } from './use-shot';
import { useTakeReader } from './use-take-reader';

const LOCKED_ORIENTATIONS = { portrait: 'portrait_up', landscape: 'landscape' } as const;

function SavingIndicator() {
  const { t } = useI18n();
  const { colors } = useTheme();
  useAnnouncement(t('recorder.review.saving'));
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-background">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="headline">{t('recorder.review.saving')}</Text>
    </View>
  );
}

/** Holds what lasts from one take to the next, and shows the stage that the current take has reached. */
export function RecorderSession({ params }: { params: RecorderRoutes['Recorder'] }) {
  const { projectId } = params;
  const { t, formatError } = useI18n();
  const navigation = useNavigation();
  const cameraRef = useRef<Camera>(null);
  const shot = useShot(params);
  const lens = useLens();
  const reader = useTakeReader(projectId, shot.kind === 'scene');
  const hasTakes = useLocalQuery(['hasTakes', projectId], (database) => listTakes(database, projectId).length > 0);
  const [micResult, setMicResult] = useState<MicCheckResult | null>(null);
  const [wasMicCheckOffered, setWasMicCheckOffered] = useState(false);
  const [sheetName, setSheetName] = useState<'options' | 'micCheck' | 'micCheckOffer' | null>(null);
  const details = { kind: shot.kind, micPeakDb: micResult?.peakDb };
  const { state, start, stop, reset } = useRecording({ projectId, cameraRef, reader, details });
  const closeSheet = () => setSheetName(null);

  useScreenAwake();
  // Leaving would unmount the camera and lose the file, so the back button stops the take instead.
  usePreventRemove(state.phase === 'recording', stop);
  // Android fixes a video's rotation when the camera enters its video mode, which is at the start of the countdown.
  const isOrientationLocked = state.phase === 'countdown' || state.phase === 'recording';
  const screenOrientation = isOrientationLocked ? LOCKED_ORIENTATIONS[shot.orientation] : 'default';
  useEffect(() => navigation.setOptions({ orientation: screenOrientation }), [navigation, screenOrientation]);

  function startTake() {
    if (hasTakes || micResult || wasMicCheckOffered) {
      closeSheet();
      start();
    } else {
      setWasMicCheckOffered(true);
      setSheetName('micCheckOffer');
    }
  }

  if (state.phase === 'saving') return <SavingIndicator />;
  if (state.phase === 'review') {
    return <TakeReview take={state.take} shot={shot} wasInterrupted={state.wasInterrupted} onDone={reset} />;
  }
  if (state.phase === 'saveFailed') {
    return (
      <MessageScreen>
        <EmptyState
          illustration="film-outline"
          title={t('recorder.recovery.failedTitle')}
          message={t('recorder.recovery.failedMessage')}
          action={{ label: t('common.action.retry'), onPress: state.retry }}
        />
        <Notice tone="danger" message={formatError(state.error)} />
      </MessageScreen>
    );
  }
  return (
    <>
      <CameraStage
        cameraRef={cameraRef}
        shot={shot}
        lens={lens}
        reader={reader}
        state={state}
        sound={micResult?.status ?? null}
        isSheetOpen={sheetName !== null}
        onOpenSheet={setSheetName}
        onStart={startTake}
        onStop={stop}
      />
      {sheetName === 'options' && <OptionsSheet shot={shot} reader={reader} onClose={closeSheet} />}
      {(sheetName === 'micCheck' || sheetName === 'micCheckOffer') && (
        <MicCheckSheet
          result={micResult}
          onResult={setMicResult}
          onRecord={sheetName === 'micCheckOffer' ? startTake : undefined}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
