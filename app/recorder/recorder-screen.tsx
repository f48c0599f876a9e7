import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState, ThemeScope } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

import { MessageScreen } from './message-screen';
import { RecorderSession } from './recorder-session';
import { useCapturePermission } from './use-capture-permission';

export function RecorderScreen({ route }: ScreenProps<'Recorder'>) {
  const { t } = useI18n();
  const { system } = useServices();
  const reportError = useErrorReporter();
  const { isGranted, missingPermission } = useCapturePermission();

  if (isGranted) {
    return (
      <ThemeScope colorScheme="dark" className="flex-1">
        <RecorderSession params={route.params} />
      </ThemeScope>
    );
  }
  return (
    <MessageScreen>
      {missingPermission && (
        <EmptyState
          illustration={missingPermission === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
          title={t('common.permission.title')}
          message={t(`common.permission.${missingPermission}`)}
          action={{
            label: t('common.action.openSettings'),
            onPress: () => system.openAppSettings().catch(reportError),
          }}
        />
      )}
    </MessageScreen>
  );
}
