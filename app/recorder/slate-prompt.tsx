import { View } from 'react-native';

import { listChecklistItems } from '@/db/requirements';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useSettings } from '@/hooks/use-settings';

import { OverlayText } from './overlay';

/** Shows what to say in a slate, in the brief's own words where it has some. */
export function SlatePrompt({ projectId, isCompact }: { projectId: string; isCompact: boolean }) {
  const { t } = useI18n();
  const name = useSettings((settings) => settings.performerName);
  const slateLabel = useLocalQuery(
    ['slateLabel', projectId],
    (database) => listChecklistItems(database, projectId).find((item) => item.topic === 'slate')?.label ?? null,
  );
  // A brief that gives no details leaves only the topic's name as the label.
  const briefInstruction = slateLabel === t('brief.checklist.topic.slate') ? null : slateLabel;
  const defaultText = name ? t('recorder.slate.withName', { name }) : t('recorder.slate.withoutName');
  return (
    <View accessible className="items-start gap-0.5 rounded-card bg-background/80 px-4 py-2.5">
      <OverlayText variant="secondary" weight="semibold" color="accent">
        {t('recorder.slate.title')}
      </OverlayText>
      <OverlayText variant={isCompact ? 'secondary' : 'title'} weight="semibold" numberOfLines={isCompact ? 3 : 7}>
        {briefInstruction ?? defaultText}
      </OverlayText>
    </View>
  );
}
