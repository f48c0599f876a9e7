import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, Deferred, Header, Icon, LIST_CONTENT_STYLE, Screen, Text, ThemeScope } from '@/components/ui';
import { findBrief, getReviewValues } from '@/db/briefs';
import type { Brief } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useIsAfterFirstFrame } from '@/hooks/use-is-after-first-frame';
import { useLocalQuery } from '@/hooks/use-local-data';
import { parseBriefAsync } from '@/lib/brief/parse-brief';
import type { TextRange } from '@/lib/brief/types';
import { annotateParagraph, listParagraphRanges } from '@/lib/review/annotate-text';
import { toIsoDate } from '@/lib/review/field-input';
import type { ReviewValues } from '@/lib/review/review-values';
import { getSourceRanges } from '@/lib/review/suggestions';

import { BriefParagraph } from './brief-paragraph';

const MAX_PARAGRAPH_LENGTH = 600;
const NO_SOURCE_RANGES = new Map<string, TextRange[]>();
const SOURCE_ICONS = { pdf: 'document-text-outline', image: 'images-outline', text: 'clipboard-outline' } as const;

/** Source ranges are not stored, so this parses `text` again. The text shows without highlights until that ends. */
function useSourceRanges(projectId: string, text: string) {
  const { locale } = useI18n();
  const { data } = useQuery({
    // A stored text only grows, so its length identifies the version.
    queryKey: ['briefSourceRanges', projectId, text.length],
    async queryFn({ signal }) {
      const options = { locale, referenceDate: toIsoDate(new Date()) };
      return getSourceRanges(await parseBriefAsync(text, options, { signal, onProgress() {} }));
    },
    enabled: useIsAfterFirstFrame(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? NO_SOURCE_RANGES;
}

function PageHeading({ sourceType, values }: { sourceType: Brief['sourceType']; values: ReviewValues }) {
  return (
    <ThemeScope colorScheme="dark" className="flex-row items-center gap-3 rounded-t-sheet bg-featured p-4">
      <View className="h-12 w-12 items-center justify-center rounded-xl bg-accent/15">
        <Icon name={SOURCE_ICONS[sourceType]} size={24} color="accentText" />
      </View>
      <View className="flex-1 items-start">
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} className="max-w-full">
          {values.title}
        </Text>
        {values.role && (
          <Text variant="secondary" color="textMuted" className="max-w-full">
            {values.role}
          </Text>
        )}
      </View>
    </ThemeScope>
  );
}

export function BriefTextScreen({ route, navigation }: ScreenProps<'BriefText'>) {
  const { projectId } = route.params;
  const { t } = useI18n();
  const brief = useLocalQuery(['brief', projectId], (database) => findBrief(database, projectId));
  const values = useLocalQuery(['reviewValues', projectId], (database) => getReviewValues(database, projectId));
  const text = brief?.rawText ?? '';
  const paragraphs = useMemo(() => listParagraphRanges(text, MAX_PARAGRAPH_LENGTH), [text]);
  const sourceRanges = useSourceRanges(projectId, text);
  const footer = (
    <Button
      variant="secondary"
      label={t('brief.tab.addText')}
      onPress={() => navigation.navigate('BriefImport', { projectId })}
    />
  );
  return (
    <Screen header={<Header title={t('brief.tab.originalText')} />} footer={footer} isScrollable={false}>
      <Deferred>
        <FlashList
          data={paragraphs}
          tabIndex={0}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={<PageHeading sourceType={brief?.sourceType ?? 'text'} values={values} />}
          ListFooterComponent={<View className="h-5 rounded-b-sheet border-x border-b border-border bg-surface" />}
          renderItem={({ item }) => <BriefParagraph {...annotateParagraph(text, item, sourceRanges)} values={values} />}
        />
      </Deferred>
    </Screen>
  );
}
