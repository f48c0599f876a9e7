import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { ErrorState, IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import type { SoundStatus } from '@/lib/coach/mic-check';
import { UserError } from '@/lib/user-error';
import type { Camera } from '@/services/capture/types';

import { CoachIndicators } from './coach-indicators';
import { CoachTip } from './coach-tip';
import { CountdownNumber } from './countdown-number';
import { FramingGuide } from './framing-guide';
import { MessageScreen } from './message-screen';
import { RecordControls } from './record-controls';
import { RecorderLayout } from './recorder-layout';
import { SlatePrompt } from './slate-prompt';
import { TakeStatus } from './take-status';
import { Teleprompter } from './teleprompter';
import { ToolRail } from './tool-rail';
import type { Lens } from './use-lens';
import { usePictureCoach } from './use-picture-coach';
import { useRecorderSettings } from './use-recorder-settings';
import type { RecordingState } from './use-recording';
import type { Shot } from './use-shot';
import type { TakeReader } from './use-take-reader';
import { Viewfinder } from './viewfinder';

/** As fractions of the window's height. Before the take it is lower, to leave room for the coach. */
const TELEPROMPTER_HEIGHTS = {
  portrait: { idle: 0.13, active: 0.26 },
  landscape: { idle: 0.28, active: 0.7 },
};

interface CameraStageProps {
  cameraRef: RefObject<Camera | null>;
  shot: Shot;
  lens: Lens;
  reader: TakeReader;
  state: RecordingState;
  sound: SoundStatus | null;
  /** Silences the coach's announcements, which a mic check would measure. */
  isSheetOpen: boolean;
  onOpenSheet(name: 'options' | 'micCheck'): void;
  onStart(): void;
  onStop(): void;
}

/** The live camera with the coach and the controls, before and during a take. */
export function CameraStage({
  cameraRef,
  shot,
  lens,
  reader,
  state,
  sound,
  isSheetOpen,
  ...actions
}: CameraStageProps) {
  const { t } = useI18n();
  const { CameraPreview } = useServices();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const isTeleprompterOn = useRecorderSettings((settings) => settings.isTeleprompterOn);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const isIdle = state.phase === 'idle';
  const isLandscape = shot.orientation === 'landscape';
  const isSlate = shot.kind === 'slate';
  const status = { ...usePictureCoach(cameraRef, shot.guide, isIdle && cameraStatus === 'ready'), sound };

  function handleCameraError() {
    actions.onStop();
    setCameraStatus('failed');
  }

  if (cameraStatus === 'failed') {
    return (
      <MessageScreen>
        <ErrorState error={new UserError('recorder.cameraUnavailable')} onRetry={() => setCameraStatus('starting')} />
      </MessageScreen>
    );
  }

  const teleprompter = isTeleprompterOn && reader.lines.length > 0 && (
    <Teleprompter
      reader={reader}
      isRecording={state.phase === 'recording'}
      maxHeight={window.height * TELEPROMPTER_HEIGHTS[shot.orientation][isIdle ? 'idle' : 'active']}
    />
  );
  const prompt = isSlate ? <SlatePrompt projectId={shot.projectId} isCompact={isIdle} /> : teleprompter;
  const fullIndicatorLayout = isLandscape ? 'column' : 'row';

  return (
    <>
      <StatusBar style="light" hidden={isLandscape} />
      <Viewfinder shot={shot} onZoom={lens.changeZoom} onTap={reader.advance}>
        <CameraPreview
          ref={cameraRef}
          facing={lens.facing}
          // The countdown gives the camera time to change its mode.
          mode={isIdle ? 'picture' : 'video'}
          zoom={lens.zoom}
          isFocusLocked={lens.isFocusLocked}
          onReady={() => setCameraStatus('ready')}
          onError={handleCameraError}
        />
        <FramingGuide shot={shot} isFramed={status.framing === 'good'} showsSubject={state.phase !== 'recording'} />
      </Viewfinder>
      {state.phase === 'countdown' && <CountdownNumber secondsLeft={state.secondsLeft} />}
      <RecorderLayout
        isLandscape={isLandscape}
        closeButton={
          isIdle && (
            <IconButton icon="close" variant="overlay" label={t('common.action.close')} onPress={navigation.goBack} />
          )
        }
        switchButton={
          isIdle && (
            <IconButton
              icon="camera-reverse-outline"
              variant="overlay"
              label={t('recorder.switchCamera')}
              onPress={lens.switchCamera}
            />
          )
        }
        status={<TakeStatus shot={shot} startedAtMs={state.phase === 'recording' ? state.startedAtMs : null} />}
        indicators={isIdle && <CoachIndicators status={status} layout={prompt ? 'compact' : fullIndicatorLayout} />}
        prompt={prompt}
        tools={isIdle && <ToolRail lens={lens} onOpenOptions={() => actions.onOpenSheet('options')} />}
        tip={isIdle && <CoachTip shot={shot} status={status} isAnnounced={!isSheetOpen} />}
        controls={
          <RecordControls
            phase={state.phase}
            isVertical={isLandscape}
            canRecord={cameraStatus === 'ready'}
            reader={isSlate ? null : reader}
            onMicCheck={() => actions.onOpenSheet('micCheck')}
            onStart={actions.onStart}
            onStop={actions.onStop}
          />
        }
      />
    </>
  );
}
