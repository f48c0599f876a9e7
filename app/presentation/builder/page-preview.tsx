import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Badge, ErrorState, Touchable } from '@/components/ui';
import type { Presentation } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { getPageSize } from '@/lib/presentation/options';

import type { usePdf } from './use-pdf';

const PAGE_INSET = 14;

/** The first page of the PDF, as large as the screen allows. A tap opens all pages. */
export function PagePreview({ presentation, pdf }: { presentation: Presentation; pdf: ReturnType<typeof usePdf> }) {
  const { t, formatNumber } = useI18n();
  const { files, PdfViewer } = useServices();
  const navigation = useRootNavigation();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const { data } = pdf;
  if (pdf.isError || (data && data.path === unreadablePath))
    return <ErrorState error={pdf.error} onRetry={() => pdf.refetch()} />;

  const { widthPt, heightPt } = getPageSize(presentation.template, presentation.paper);
  const scale = Math.max(
    0,
    Math.min((area.width - 2 * PAGE_INSET) / widthPt, (area.height - 2 * PAGE_INSET) / heightPt),
  );
  const { paper, accent } = presentation.palette;
  return (
    <Touchable
      label={t('presentation.preview')}
      aria-busy={!data}
      className="min-h-64 grow rounded-sheet bg-surfaceMuted"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      onPress={() => data && navigation.navigate('PdfPreview', { path: data.path })}
    >
      <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
        <View
          className="justify-center shadow-lg"
          style={{ width: widthPt * scale, height: heightPt * scale, backgroundColor: paper }}
        >
          {data ? (
            <PdfViewer
              key={data.path}
              isSinglePage
              uri={files.getUri(data.path)}
              onError={() => setUnreadablePath(data.path)}
            />
          ) : (
            <ActivityIndicator aria-hidden color={accent} />
          )}
        </View>
        {data && (
          <Badge
            icon="documents-outline"
            label={formatNumber(data.pageCount)}
            className="absolute bottom-2 end-1.5 gap-1 bg-surface px-2"
          />
        )}
      </View>
    </Touchable>
  );
}
