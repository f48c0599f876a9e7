import { ActionSheet, type SheetAction } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import { swapScriptLines, updateScriptLine } from '@/db/script-lines';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';

import { deleteLine } from './script-actions';

const MAX_EXCERPT_LENGTH = 120;

interface LineMenuProps {
  line: ScriptLine;
  previousLine?: ScriptLine;
  nextLine?: ScriptLine;
  onAddBelow(): void;
  onClose(): void;
}

export function LineMenu({ line, previousLine, nextLine, onAddBelow, onClose }: LineMenuProps) {
  const { t } = useI18n();
  const swap = useLocalMutation(({ database }, other: ScriptLine) => swapScriptLines(database, line, other));
  const toggleSkip = useLocalMutation(({ database }) =>
    updateScriptLine(database, line.id, { isSkipped: !line.isSkipped }),
  );
  const remove = useLocalMutation((services) => deleteLine(services, line));

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('rehearsal.editor.deleteTitle'),
      message: line.text.length > MAX_EXCERPT_LENGTH ? `${line.text.slice(0, MAX_EXCERPT_LENGTH)}…` : line.text,
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  const actions: (SheetAction | undefined)[] = [
    previousLine && { title: t('common.action.moveUp'), icon: 'arrow-up', onPress: () => swap.mutate(previousLine) },
    nextLine && { title: t('common.action.moveDown'), icon: 'arrow-down', onPress: () => swap.mutate(nextLine) },
    { title: t('rehearsal.editor.addBelow'), icon: 'add', onPress: onAddBelow },
    {
      title: t(line.isSkipped ? 'rehearsal.editor.include' : 'rehearsal.editor.skip'),
      icon: line.isSkipped ? 'eye-outline' : 'eye-off-outline',
      onPress: () => toggleSkip.mutate(),
    },
    { title: t('common.action.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <ActionSheet title={line.speaker} actions={actions.filter((action) => action !== undefined)} onClose={onClose} />
  );
}
