import { Image } from 'expo-image';

import cardPicture from '@/assets/templates/card.webp';
import cvPicture from '@/assets/templates/cv.webp';
import mediaKitPicture from '@/assets/templates/mediakit.webp';
import petPicture from '@/assets/templates/pet.webp';
import portfolioPicture from '@/assets/templates/portfolio.webp';
import { useI18n } from '@/hooks/use-i18n';
import type { Template } from '@/lib/presentation/options';

/** From `npm run render:templates`. */
const PICTURES: Record<Template, number> = {
  portfolio: portfolioPicture,
  card: cardPicture,
  mediakit: mediaKitPicture,
  pet: petPicture,
  cv: cvPicture,
};
const PICTURE_STYLE = { width: '100%', aspectRatio: Math.SQRT1_2, borderRadius: 3 } as const;

/** The first page of `template`. It has bars in place of words, so it can be mirrored as the PDF is. */
export function TemplatePicture({ template }: { template: Template }) {
  const scaleX = useI18n().direction === 'rtl' ? -1 : 1;
  return (
    <Image accessibilityLabel="" source={PICTURES[template]} style={[PICTURE_STYLE, { transform: [{ scaleX }] }]} />
  );
}
