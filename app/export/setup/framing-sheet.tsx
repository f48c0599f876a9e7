import { View } from 'react-native';

import { Button, Card, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { Clip } from '@/lib/export-job/clips';
import { applyFraming, type FillMode } from '@/lib/export-job/draft-edits';
import { getCoverTimeMs } from '@/lib/export-job/export-job';
import { ASPECT_RATIOS, RATIOS, type Ratio } from '@/shared/ratio';

import { ClipPreview } from './clip-preview';
import type { FormSheetProps } from './use-export-form';

const PREVIEW_SIZE = 88;

export const getFraming = (clip: Clip, ratio: Ratio): FillMode =>
  clip.content.crop[ratio].mode === 'fit' ? 'fit' : 'fill';

export function FramingSheet({ form, clip, onClose }: FormSheetProps & { clip: Clip }) {
  const { t } = useI18n();
  const atMs = getCoverTimeMs(clip.content, form.options.coverAtMs);
  const options = (['fill', 'fit'] as const).map((value) => ({ value, label: t(`exporting.framing.${value}`) }));
  return (
    <Sheet title={t('exporting.framing.title')} onClose={onClose}>
      <Text color="textMuted">{t('exporting.framing.hint')}</Text>
      {RATIOS.map((ratio) => (
        <Card key={ratio} className="flex-row items-center p-3">
          <View className="items-center" style={{ width: PREVIEW_SIZE }}>
            <View className="overflow-hidden rounded-lg">
              <ClipPreview
                clip={clip}
                ratio={ratio}
                atMs={atMs}
                width={PREVIEW_SIZE * Math.min(1, ASPECT_RATIOS[ratio])}
              />
            </View>
          </View>
          <View className="flex-1 gap-1.5">
            <Text weight="semibold" className="self-start">
              {ratio}
            </Text>
            <SegmentedControl
              label={ratio}
              options={options}
              value={getFraming(clip, ratio)}
              onChange={(framing) =>
                form.editDrafts({ clips: form.clips, edit: (content) => applyFraming(content, ratio, framing) })
              }
            />
          </View>
        </Card>
      ))}
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
