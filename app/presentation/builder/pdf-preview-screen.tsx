import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ErrorState, Header, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

import { SavePdfButton, SharePdfButton } from './pdf-buttons';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { t } = useI18n();
  const { files, PdfViewer } = useServices();
  const { file } = route.params;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen
      isScrollable={hasFailed}
      header={<Header title={t('presentation.preview')} leading="close" trailing={<SharePdfButton file={file} />} />}
      footer={<SavePdfButton file={file} />}
    >
      {hasFailed ? (
        <ErrorState error={null} onRetry={() => setHasFailed(false)} />
      ) : (
        <View className="flex-1 bg-surfaceMuted px-3 pt-3">
          <View className="flex-1">
            <PdfViewer uri={files.getUri(file.path)} onError={() => setHasFailed(true)} />
          </View>
        </View>
      )}
    </Screen>
  );
}
