import { View } from 'react-native';

import { listChecklistItems } from '@/db/requirements';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useSettings } from '@/hooks/use-settings';

import { OverlayText } from './overlay';

/** Shows what to say in a slate, with the brief's own wording where it has one. */
export function SlatePrompt({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const name = useSettings((settings) => settings.performerName);
  const briefInstruction = useLocalQuery(
    ['slateInstruction', projectId],
    (database) => listChecklistItems(database, projectId).find((item) => item.topic === 'slate')?.label ?? null,
  );
  return (
    <View accessible className="items-start gap-0.5 rounded-card bg-background/80 px-4 py-3">
      <OverlayText variant="secondary" weight="semibold" color="accent">
        {t('recorder.slate.title')}
      </OverlayText>
      <OverlayText variant="headline">
        {name ? t('recorder.slate.withName', { name }) : t('recorder.slate.withoutName')}
      </OverlayText>
      {briefInstruction && (
        <OverlayText variant="secondary" color="text" numberOfLines={3}>
          {briefInstruction}
        </OverlayText>
      )}
    </View>
  );
}
