import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Sheet, Text } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useServices } from '@/hooks/use-services';
import { encodeLineRecording, MAX_RECORDING_DURATION_MS } from '@/lib/rehearsal/line-recording';

import { deleteRecording, saveRecording } from './script-actions';
import { SpeakerLabel, SpeechText } from './speech-text';
import { useLevelListener, useMicrophone } from './use-microphone';
import { usePreview } from './use-preview';
import { Waveform } from './waveform';

const createCapture = () => ({ chunks: [] as Float32Array[], sampleRate: 0, durationMs: 0 });

export function RecordingSheet({ line, onClose }: { line: ScriptLine; onClose(): void }) {
  const { t } = useI18n();
  const { audioOutput } = useServices();
  const { playPreview, stopPreview } = usePreview();
  const [isRecording, setIsRecording] = useState(false);
  const captureRef = useRef(createCapture());
  const monitor = useMicrophone(isRecording, () => setIsRecording(false));
  const remove = useLocalMutation((services) => deleteRecording(services, line));
  const save = useLocalMutation((services, { chunks, sampleRate }: ReturnType<typeof createCapture>) =>
    saveRecording(services, line, encodeLineRecording(chunks, sampleRate)),
  );

  function startRecording() {
    stopPreview();
    captureRef.current = createCapture();
    setIsRecording(true);
  }

  function finishRecording() {
    setIsRecording(false);
    save.mutate(captureRef.current);
    captureRef.current = createCapture();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('rehearsal.recording.deleteTitle'),
      message: t('rehearsal.recording.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  useScreenAwake(isRecording);
  useLevelListener(monitor, (_, { samples, sampleRate }) => {
    const capture = captureRef.current;
    capture.chunks.push(samples);
    capture.sampleRate = sampleRate;
    capture.durationMs += (samples.length / sampleRate) * 1000;
    if (capture.durationMs >= MAX_RECORDING_DURATION_MS) finishRecording();
  });
  // The permission dialog also makes the app inactive, before any sound has arrived.
  useAppStateChange((status) => {
    if (status !== 'active' && captureRef.current.chunks.length > 0) setIsRecording(false);
  });
  useEffect(
    () => (isRecording ? audioOutput.subscribeToInterruptions(() => setIsRecording(false)) : undefined),
    [isRecording, audioOutput],
  );

  return (
    <Sheet title={t('rehearsal.recording.title')} isDismissible={!isRecording} onClose={onClose}>
      <Card className={`gap-1.5 ${isRecording ? 'border-record' : 'border-border'}`}>
        <SpeakerLabel color="info">{line.speaker}</SpeakerLabel>
        <SpeechText speech={line} variant="title" weight="semibold" />
        <View className="min-h-7 flex-row items-center">
          {isRecording ? (
            <Waveform monitor={monitor} />
          ) : (
            <Text variant="secondary" color="textMuted" className="shrink">
              {t('rehearsal.recording.hint')}
            </Text>
          )}
        </View>
      </Card>
      {line.recordingPath !== null && !isRecording && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            icon="play"
            label={t('common.action.play')}
            className="grow"
            onPress={() => playPreview(line)}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.action.delete')}
            className="grow"
            onPress={confirmDeletion}
          />
        </View>
      )}
      <Button
        icon={isRecording ? 'stop' : 'mic'}
        label={t(isRecording ? 'rehearsal.recording.stop' : 'rehearsal.recording.start')}
        isLoading={save.isPending}
        onPress={isRecording ? finishRecording : startRecording}
      />
    </Sheet>
  );
}
