import { View } from 'react-native';

import { formatTimeZoneNote } from '@/app/brief/fields/field-format';
import { Badge, Icon, SwitchRow, Text, ThemeScope, Touchable } from '@/components/ui';
import { isReminderEnabled, setReminderEnabled } from '@/db/requirements';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { useNow } from '@/hooks/use-now';
import { useProject } from '@/hooks/use-project';
import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';
import { listReminderTimes } from '@/lib/review/reminders';

function ReminderRow({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const isEnabled = useLocalQuery(['reminder', projectId], (database) => isReminderEnabled(database, projectId));
  const toggle = useLocalMutation(async ({ database, reminders }, shouldEnable: boolean) => {
    if (shouldEnable) await reminders.requestPermission(t('brief.reminder.channel'));
    setReminderEnabled(database, projectId, shouldEnable);
  });
  return (
    <View className="border-t border-onScrim/10 px-0.5">
      <SwitchRow
        title={t('brief.reminder.label')}
        subtitle={t('brief.reminder.hint')}
        value={isEnabled}
        onChange={toggle.mutate}
      />
    </View>
  );
}

interface DeadlineCardProps {
  projectId: string;
  deadline: Deadline;
  onPress(): void;
}

export function DeadlineCard({ projectId, deadline, onPress }: DeadlineCardProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const now = useNow();
  const project = useProject(projectId);
  const instant = getDeadlineInstant(deadline);
  const isOpen = !project?.sharedAt && !project?.archivedAt;
  const timeLeft = isOpen ? i18n.formatTimeLeft(instant, now) : null;
  const deadlineText = i18n.formatDeadline(deadline);
  const timeZoneNote = formatTimeZoneNote(deadline, i18n);
  return (
    <ThemeScope colorScheme="dark" className="overflow-hidden rounded-sheet bg-featured">
      <Touchable
        label={[t('brief.field.deadline'), deadlineText, timeLeft, timeZoneNote].filter(Boolean).join(', ')}
        feedback="highlight"
        className="gap-1.5 p-4"
        onPress={onPress}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary" weight="semibold" color="textMuted">
            {t('brief.field.deadline')}
          </Text>
          {timeLeft && <Badge label={timeLeft} icon="time-outline" tone={instant < now ? 'danger' : 'accent'} />}
        </View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="title" className="shrink">
            {deadlineText}
          </Text>
          <Icon name="create-outline" color="textMuted" />
        </View>
        {timeZoneNote && (
          <Text variant="secondary" color="textMuted" className="self-start">
            {timeZoneNote}
          </Text>
        )}
      </Touchable>
      {isOpen && listReminderTimes(deadline, now).length > 0 && <ReminderRow projectId={projectId} />}
    </ThemeScope>
  );
}
