import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { DownloadSheet } from '@/app/editor/models/download-sheet';
import { ModelButton } from '@/app/editor/models/model-button';
import { LanguageSheet } from '@/app/editor/subtitles/language-sheet';
import type { SubtitleToolProps } from '@/app/editor/subtitles/subtitle-sheets';
import { Button, Chip, ChipRow, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { showToast } from '@/hooks/use-toast';
import { applyCaptionStyle } from '@/lib/editor/caption-edits';
import { listTranslationModels } from '@/lib/language/models';
import { listTrackLanguages } from '@/lib/subtitles/tracks';
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage, type Language } from '@/locales/languages';

export function TranslateTool({ editor, track, jobs, models }: SubtitleToolProps) {
  const { t, language } = useI18n();
  const { subtitles } = editor.content;
  const { sourceLang } = jobs;
  const [sheet, setSheet] = useState<'language' | 'download' | null>(null);
  const [chosenLang, setChosenLang] = useState<Language | null>(null);
  const trackLanguages = useMemo(() => listTrackLanguages(subtitles), [subtitles]);
  // The default is a language without a track, so that one tap never overwrites the original.
  const defaultLang = [language, ...LANGUAGES].find((lang) => lang !== sourceLang && !trackLanguages.includes(lang));
  const targetLang = chosenLang && chosenLang !== sourceLang ? chosenLang : (defaultLang ?? language);
  const requiredModels = listTranslationModels(sourceLang, targetLang);
  const closeSheet = () => setSheet(null);

  function translate() {
    closeSheet();
    if (track.cues.length > 0) jobs.translate(targetLang);
    else showToast({ message: t('editor.track.nothingToTranslate'), tone: 'danger' });
  }

  return (
    <>
      {trackLanguages.length > 0 ? (
        <ChipRow>
          {trackLanguages.map((lang) => (
            <Chip
              key={lang}
              role="radio"
              icon="chatbox-outline"
              label={LANGUAGE_NAMES[matchLanguage([lang])]}
              isSelected={lang === track.lang}
              onPress={() => editor.applyEdit((content) => applyCaptionStyle(content, { lang }))}
            />
          ))}
        </ChipRow>
      ) : (
        <Text variant="secondary" color="textMuted" className="py-3 text-center">
          {t('editor.track.nothingToTranslate')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          icon="arrow-forward"
          label={LANGUAGE_NAMES[targetLang]}
          accessibilityLabel={`${t('editor.track.translateTo')}: ${LANGUAGE_NAMES[targetLang]}`}
          className="grow"
          onPress={() => setSheet('language')}
        />
        <ModelButton
          icon="language-outline"
          label={t('editor.tool.translate')}
          isReady={requiredModels.every((model) => models.getState(model) === 'ready')}
          onRun={translate}
          onDownload={() => setSheet('download')}
        />
      </View>
      {sheet === 'language' && (
        <LanguageSheet
          title={t('editor.track.translateTo')}
          value={targetLang}
          excludedLang={sourceLang}
          onSelect={(lang) => {
            setChosenLang(lang);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'download' && (
        <DownloadSheet
          models={models}
          requiredModels={requiredModels}
          task={{ label: t('editor.tool.translate'), onPress: translate }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
