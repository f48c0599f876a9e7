import { Platform } from 'react-native';

import { Notice } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

export function MissingVoiceNotice() {
  const { t } = useI18n();
  const { speech } = useServices();
  const reportError = useErrorReporter();
  return (
    <Notice
      tone="warning"
      icon="volume-mute-outline"
      title={t('rehearsal.voice.missingTitle')}
      // iOS can open only the app's own page of Settings, so its message gives the way from there.
      message={t(Platform.OS === 'ios' ? 'rehearsal.voice.missingOnIos' : 'rehearsal.voice.missing')}
      action={{
        label: t('rehearsal.voice.openSettings'),
        onPress: () => void speech.openVoiceSettings().catch(reportError),
      }}
    />
  );
}
