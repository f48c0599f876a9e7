import { NavigationContainerRefContext, StackActions, type NavigationAction } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { findProject } from '@/db/projects';
import { listRemindedDeadlines } from '@/db/requirements';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { listReminderTimes } from '@/lib/review/reminders';

/** iOS keeps only 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

/** Derives the scheduled reminders from the database, so they follow every edit, share, archive and deletion. */
function useReminderSync(): void {
  const { reminders } = useServices();
  const { t, formatDeadline } = useI18n();
  const deadlines = useLocalQuery(['remindedDeadlines'], listRemindedDeadlines);

  function scheduleReminders() {
    const upcoming = deadlines.flatMap(({ projectId, title, deadline }) => {
      const body = t('brief.reminder.body', { deadline: formatDeadline(deadline) });
      return listReminderTimes(deadline, new Date()).map((date) => ({ projectId, title, body, date }));
    });
    upcoming.sort((first, second) => first.date.getTime() - second.date.getTime());
    reminders.replaceAll(upcoming.slice(0, MAX_REMINDER_COUNT)).catch(console.warn);
  }

  useEffect(scheduleReminders, [reminders, deadlines, t, formatDeadline]);
  // The time zone may have changed while the app was away.
  useAppStateChange((status) => status === 'active' && scheduleReminders());
}

/** Opens the screen for a brief that another app sends, or for a reminder that the user taps. */
function useExternalNavigation(): void {
  const { database, incomingShares, reminders } = useServices();
  const container = useContext(NavigationContainerRefContext);
  const reportError = useEffectEvent(useErrorReporter());

  useEffect(() => {
    function dispatchWhenReady(action: NavigationAction) {
      if (container?.isReady()) container.dispatch(action);
      else container?.addListener('ready', () => container.dispatch(action));
    }
    const unsubscribers = [
      incomingShares.subscribe({
        onShare: (sources) => dispatchWhenReady(StackActions.push('BriefImport', { sources })),
        onError: (error) => reportError(error),
      }),
      reminders.subscribeToTaps((projectId) => {
        if (findProject(database, projectId)) dispatchWhenReady(StackActions.push('Project', { projectId }));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [container, database, incomingShares, reminders]);
}

export function BriefBackgroundTasks() {
  useReminderSync();
  useExternalNavigation();
  return null;
}
