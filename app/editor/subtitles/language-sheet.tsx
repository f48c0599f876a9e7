import { RadioRow, RowGroup, Sheet } from '@/components/ui';
import { LANGUAGE_NAMES, listLanguagesByName, type Language } from '@/locales/languages';

interface LanguageSheetProps {
  title: string;
  value: Language;
  excludedLang?: Language;
  onSelect(lang: Language): void;
  onClose(): void;
}

export function LanguageSheet({ title, value, excludedLang, onSelect, onClose }: LanguageSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {listLanguagesByName()
          .filter((lang) => lang !== excludedLang)
          .map((lang) => (
            <RadioRow
              key={lang}
              title={LANGUAGE_NAMES[lang]}
              isSelected={lang === value}
              onPress={() => onSelect(lang)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
