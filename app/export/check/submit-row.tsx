import { setStringAsync } from 'expo-clipboard';

import { IconButton, ListRow, RowGroup } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';
import { getSubmitUrl } from '@/lib/check/submit-address';

/** The brief's submit address, to open, or to copy for the share sheet. */
export function SubmitRow({ address }: { address: string }) {
  const { t } = useI18n();
  const { system } = useServices();
  const reportError = useErrorReporter();
  const url = getSubmitUrl(address);
  const copyAddress = () =>
    setStringAsync(address).then(
      () => showToast({ message: t('exporting.check.copied'), tone: 'success' }),
      reportError,
    );
  return (
    <RowGroup>
      <ListRow
        icon={url.startsWith('mailto:') ? 'mail-outline' : 'globe-outline'}
        title={t('exporting.check.submitTo')}
        subtitle={address}
        action={<IconButton icon="copy-outline" label={t('exporting.check.copy')} onPress={copyAddress} />}
        onPress={() => system.openUrl(url).catch(reportError)}
      />
    </RowGroup>
  );
}
