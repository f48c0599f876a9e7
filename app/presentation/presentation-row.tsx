import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { ListRow } from '@/components/ui';
import type { PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';

import { TemplatePicture } from './template-picture';

interface PresentationRowProps {
  presentation: PresentationWithPhotos;
  action?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

export function PresentationRow({ presentation, ...rowProps }: PresentationRowProps) {
  const { t, formatDateTime } = useI18n();
  const [mainPhoto] = presentation.photos;
  return (
    <ListRow
      title={t(`presentation.template.${presentation.template}`)}
      subtitle={formatDateTime(presentation.updatedAt)}
      leading={
        mainPhoto ? (
          <Thumbnail path={mainPhoto.path} className="h-[62px] w-11 rounded-lg" />
        ) : (
          <View className="w-11 rounded border border-border">
            <TemplatePicture template={presentation.template} />
          </View>
        )
      }
      {...rowProps}
    />
  );
}
