import { Image } from 'expo-image';
import { View } from 'react-native';

import cardPreview from '@/assets/templates/card.webp';
import cvPreview from '@/assets/templates/cv.webp';
import mediaKitPreview from '@/assets/templates/mediakit.webp';
import petPreview from '@/assets/templates/pet.webp';
import portfolioPreview from '@/assets/templates/portfolio.webp';
import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { TEMPLATES, type Template } from '@/lib/presentation/options';

/** The first page of each template, from `npm run render:templates`. */
const PREVIEWS: Record<Template, number> = {
  portfolio: portfolioPreview,
  card: cardPreview,
  mediakit: mediaKitPreview,
  pet: petPreview,
  cv: cvPreview,
};
const PREVIEW_STYLE = { width: '100%', aspectRatio: Math.SQRT1_2, borderRadius: 3 } as const;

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
                <Image accessibilityLabel="" source={PREVIEWS[template]} style={PREVIEW_STYLE} />
              </View>
              <Text weight="semibold" className="px-3 py-2.5 text-center">
                {name}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
