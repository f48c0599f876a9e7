import { useState } from 'react';

import { ListRow, RadioRow, RowGroup, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { getTextDirection, LANGUAGE_NAMES, listLanguagesByName, type Language } from '@/locales/languages';

export function LanguageRow() {
  const { t } = useI18n();
  const chosenLanguage = useSettings((settings) => settings.language);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);
  const choose = useLocalMutation(
    async ({ system }, language: Language | null) => {
      await updateSettings({ language });
      await system.setLayoutDirection(language ? getTextDirection(language) : 'system');
    },
    { onSuccess: closeSheet },
  );
  const getName = (language: Language | null) => (language ? LANGUAGE_NAMES[language] : t('settings.language.system'));
  const title = t('settings.language.title');
  return (
    <>
      <ListRow
        icon="language-outline"
        title={title}
        subtitle={getName(chosenLanguage)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={title} onClose={closeSheet}>
          <RowGroup>
            {[null, ...listLanguagesByName()].map((language) => (
              <RadioRow
                key={language ?? 'system'}
                title={getName(language)}
                isSelected={language === chosenLanguage}
                onPress={() => choose.mutate(language)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
