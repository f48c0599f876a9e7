import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Badge, ErrorState, Touchable } from '@/components/ui';
import type { Presentation } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { getPageSize } from '@/lib/presentation/options';

import type { usePdf } from './use-pdf';

const PAGE_INSET = 14;

interface PagePreviewProps {
  presentation: Presentation;
  pdf: ReturnType<typeof usePdf>;
  /** Names what `onPress` does. */
  label: string;
  onPress(): void;
}

/** The first page of the PDF, as large as the screen allows. */
export function PagePreview({ presentation, pdf, label, onPress }: PagePreviewProps) {
  const { t, formatNumber } = useI18n();
  const { files, PdfViewer } = useServices();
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
  const isPrinting = !data || pdf.isPlaceholderData;
  const { paper, accent } = presentation.palette;
  return (
    <Touchable
      label={label}
      aria-busy={isPrinting}
      disabled={isPrinting}
      className="min-h-64 grow rounded-sheet bg-surfaceMuted opacity-100"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      onPress={onPress}
    >
      <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
        <View
          className="shadow-lg"
          style={{ width: widthPt * scale, height: heightPt * scale, backgroundColor: paper }}
        >
          {data && (
            <PdfViewer
              key={data.path}
              isSinglePage
              uri={files.getUri(data.path)}
              onError={() => setUnreadablePath(data.path)}
            />
          )}
          {isPrinting && (
            <View className="absolute inset-0 justify-center opacity-75" style={{ backgroundColor: paper }}>
              <ActivityIndicator aria-hidden color={accent} />
            </View>
          )}
        </View>
        {data?.isExample && (
          <Badge
            tone="accent"
            label={t('presentation.example')}
            className="absolute bottom-2 end-1.5 border border-border bg-surface"
          />
        )}
        {data?.isExample === false && (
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
