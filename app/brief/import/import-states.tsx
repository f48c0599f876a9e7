import { View } from 'react-native';

import { Icon, Notice, ProgressBar, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import type { ReadingProgress } from '@/lib/recognition/read-brief';
import { PermissionDeniedError, UserError } from '@/lib/user-error';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

import { BriefIllustration } from './brief-illustration';

export function ImportIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2 px-3">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" isTabular className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function ReadingState({
  progress,
  remainingMs,
}: {
  progress: ReadingProgress | null;
  remainingMs: number | null;
}) {
  const { t } = useI18n();
  const message = progress
    ? t('brief.import.progress', { page: progress.pageIndex + 1, total: progress.pageCount })
    : t('common.loading');
  useAnnouncement(message);
  return (
    <View className="grow justify-center gap-5 px-6">
      <BriefIllustration />
      <ImportIntro title={t('brief.import.reading')} message={message} />
      <ProgressBar
        label={t('brief.import.reading')}
        fraction={progress ? (progress.pageIndex + 0.5) / progress.pageCount : 0}
      />
      <Text variant="secondary" color="textMuted" isTabular className="min-h-5 text-center">
        {remainingMs !== null && t('common.remainingTime', { time: formatTimecode(remainingMs + SECOND_MS) })}
      </Text>
    </View>
  );
}

export function ImportErrorNotice({ error }: { error: unknown }) {
  const { t, formatError } = useI18n();
  const { system } = useServices();
  if (error instanceof UserError && error.messageKey === 'brief.error.unsupportedScript') {
    return <Notice tone="danger" title={formatError(error)} message={t('brief.error.supportedScripts')} />;
  }
  const settingsAction = { label: t('common.action.openSettings'), onPress: () => system.openAppSettings() };
  return (
    <Notice
      tone="danger"
      message={formatError(error)}
      action={error instanceof PermissionDeniedError ? settingsAction : undefined}
    />
  );
}

export function PrivacyNote() {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center justify-center gap-1.5 pt-1">
      <Icon name="lock-closed-outline" size={14} color="textMuted" />
      <Text variant="secondary" color="textMuted" className="shrink">
        {t('brief.import.privacy')}
      </Text>
    </View>
  );
}
