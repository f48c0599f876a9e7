import { View } from 'react-native';

import { getFileLabel } from '@/app/export/file-label';
import { useRootNavigation } from '@/app/navigation/stack';
import { Button, Icon, ListRow } from '@/components/ui';
import type { ProjectCheck } from '@/db/project-check';
import { setChecklistItemDone } from '@/db/requirements';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import type { CheckedItem, CheckLine } from '@/lib/check/check-types';

import { describeLine } from './describe-line';
import { findFix } from './find-fix';

const STATUS_COLORS = { pass: 'success', warn: 'warning', fail: 'danger' } as const;
const STATUS_ICONS = { pass: 'checkmark-circle', warn: 'alert-circle', fail: 'close-circle' } as const;

export function CheckRow({ line, check, now }: { line: CheckLine; check: ProjectCheck; now: Date }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useRootNavigation();
  const toggleItem = useLocalMutation(({ database }, item: CheckedItem) =>
    setChecklistItemDone(database, item.id, !item.done),
  );
  const name = line.kind === 'item' ? line.item.label : t(`exporting.check.line.${line.kind}`);
  const title =
    'file' in line && check.requiredFileCount > 1 ? i18n.formatFacts([getFileLabel(line.file, t), name]) : name;
  const fix = findFix(line, check, navigation);
  const tickableItem = line.kind === 'item' && !line.isMeasured ? line.item : undefined;

  return (
    <ListRow
      title={title}
      subtitle={describeLine(line, check.requirements, now, i18n)}
      leading={
        <View accessible role="img" aria-label={t(`exporting.check.status.${line.status}`)}>
          <Icon name={STATUS_ICONS[line.status]} size={24} color={STATUS_COLORS[line.status]} />
        </View>
      }
      trailing={null}
      action={
        fix && (
          <Button
            variant="plain"
            size="small"
            label={t(fix.labelKey)}
            accessibilityLabel={`${t(fix.labelKey)}: ${title}`}
            className="max-w-32 px-2"
            onPress={fix.onPress}
          />
        )
      }
      role="checkbox"
      aria-checked={tickableItem?.done}
      onPress={tickableItem && (() => toggleItem.mutate(tickableItem))}
    />
  );
}
