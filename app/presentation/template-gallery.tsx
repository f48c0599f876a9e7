import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { TEMPLATES, type Template } from '@/lib/presentation/options';

import { TemplatePicture } from './template-picture';

export function TemplateGallery({ onSelect }: { onSelect(template: Template): void }) {
  const { t } = useI18n();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {TEMPLATES.map((template) => {
        const name = t(`presentation.template.${template}`);
        return (
          <View key={template} className="w-1/2 p-1.5">
            <Touchable
              label={name}
              className="grow overflow-hidden rounded-card border border-border bg-surface"
              onPress={() => onSelect(template)}
            >
              <View className="bg-surfaceMuted px-5 py-4">
                <TemplatePicture template={template} />
              </View>
              <Text weight="semibold" maxFontSizeMultiplier={1.4} className="px-2 py-2.5 text-center">
                {name}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
