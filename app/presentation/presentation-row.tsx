import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/thumbnail';
import { ListRow } from '@/components/ui';
import type { PresentationWithPhotos } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';

interface PresentationRowProps {
  presentation: PresentationWithPhotos;
  action?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

export function PresentationRow({ presentation, ...rowProps }: PresentationRowProps) {
  const { t, formatDateTime } = useI18n();
  return (
    <ListRow
      title={t(`presentation.template.${presentation.template}`)}
      subtitle={formatDateTime(presentation.updatedAt)}
      leading={
        <Thumbnail
          path={presentation.photos[0]?.path ?? null}
          fallbackIcon="document-text-outline"
          className="h-14 w-11 rounded-lg"
        />
      }
      {...rowProps}
    />
  );
}
