import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, Header, Notice, Screen, TextField } from '@/components/ui';
import { insertScriptLines } from '@/db/script-lines';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { useProject } from '@/hooks/use-project';
import { listSpeakers } from '@/lib/rehearsal/roles';
import { parsePastedSides } from '@/lib/script/parse-pasted-sides';
import { BRIEF_LIMITS } from '@/shared/input-limits';

import { replaceScript } from './script-actions';
import { SpeakerLabel, SpeechText } from './speech-text';
import { useScriptLines } from './use-script';

const PREVIEW_LINE_COUNT = 6;

export function PasteSidesScreen({ route, navigation }: ScreenProps<'PasteSides'>) {
  const { projectId } = route.params;
  const { t, formatNumber, formatFacts } = useI18n();
  const reportError = useErrorReporter();
  const lastLine = useScriptLines(projectId).at(-1);
  const monologueSpeaker = useProject(projectId)?.role || t('rehearsal.paste.defaultSpeaker');
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const isTooLong = deferredText.length > BRIEF_LIMITS.maxCharacterCount;
  const { lines, isMonologue } = useMemo(
    () => parsePastedSides(isTooLong ? '' : deferredText, monologueSpeaker),
    [isTooLong, deferredText, monologueSpeaker],
  );

  const save = useLocalMutation((services, startOrder: number | null) =>
    startOrder === null
      ? replaceScript(services, projectId, lines)
      : insertScriptLines(services.database, projectId, lines, startOrder),
  );
  useDiscardGuard(text.trim() !== '' && !save.isSuccess);
  // Leaves after the render in which the guard was lifted.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  async function confirmReplacement() {
    const confirmation = {
      title: t('rehearsal.paste.replace'),
      message: t('rehearsal.paste.replaceMessage'),
      confirmLabel: t('common.action.continue'),
      isDestructive: true,
    };
    if (!lastLine || (await requestConfirmation(confirmation))) save.mutate(null);
  }

  const isDisabled = lines.length === 0 || !(save.isIdle || save.isError);
  const footer = (
    <>
      <Button
        label={t(lastLine ? 'rehearsal.paste.replace' : 'rehearsal.paste.use')}
        disabled={isDisabled}
        onPress={confirmReplacement}
      />
      {lastLine && (
        <Button
          variant="secondary"
          label={t('rehearsal.paste.append')}
          disabled={isDisabled}
          onPress={() => save.mutate(lastLine.order + 1)}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('rehearsal.paste.title')} leading="close" />} footer={footer}>
      <TextField
        multiline
        label={t('rehearsal.paste.label')}
        placeholder={t('rehearsal.paste.placeholder')}
        value={text}
        error={
          isTooLong
            ? t('rehearsal.paste.tooLong', { maxLength: formatNumber(BRIEF_LIMITS.maxCharacterCount) })
            : undefined
        }
        autoCorrect={false}
        className="h-72"
        onChangeText={setText}
      />
      {text === '' && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('rehearsal.paste.fromClipboard')}
          onPress={() => getStringAsync().then(setText, reportError)}
        />
      )}
      {lines.length > 0 && (
        <Notice
          tone={isMonologue ? 'info' : 'success'}
          icon="chatbubbles-outline"
          title={t('rehearsal.lineCount', { count: lines.length })}
          message={isMonologue ? t('rehearsal.paste.monologue') : formatFacts(listSpeakers(lines))}
        />
      )}
      {lines.slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
        <View key={index} className="gap-0.5 px-3.5">
          <SpeakerLabel color="info">{line.speaker}</SpeakerLabel>
          <SpeechText speech={line} numberOfLines={3} />
        </View>
      ))}
    </Screen>
  );
}
