import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Header, LIST_CONTENT_STYLE, Screen, Text } from '@/components/ui';
import { findBrief } from '@/db/briefs';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { splitIntoParts } from '@/lib/review/text-parts';

const MAX_PART_LENGTH = 1500;

export function BriefTextScreen({ route }: ScreenProps<'BriefText'>) {
  const { projectId } = route.params;
  const { t } = useI18n();
  const text = useLocalQuery(['briefText', projectId], (database) => findBrief(database, projectId)?.rawText ?? '');
  const parts = useMemo(() => splitIntoParts(text, MAX_PART_LENGTH), [text]);
  return (
    <Screen header={<Header title={t('brief.tab.originalText')} />} isScrollable={false}>
      <FlashList
        data={parts}
        tabIndex={0}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item }) => (
          <Text selectable className="leading-6">
            {item.replace(/\r?\n$/, '')}
          </Text>
        )}
      />
    </Screen>
  );
}
