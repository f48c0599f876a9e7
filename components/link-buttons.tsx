import { setStringAsync } from 'expo-clipboard';

import { Button, IconButton, type ButtonProps } from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/hooks/use-toast';

export function CopyLinkButton({ link, variant }: { link: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useI18n();
  const reportError = useErrorReporter();
  const copyLink = () => setStringAsync(link).then(() => showToast({ message: t('rooms.link.copied') }), reportError);
  return <Button variant={variant} icon="link-outline" label={t('rooms.link.copy')} onPress={copyLink} />;
}

/** Opens or shares the public page of a room or profile. */
export function HeaderLinkButtons({ link }: { link: string }) {
  const { t } = useI18n();
  const { system } = useServices();
  const reportError = useErrorReporter();
  return (
    <>
      <IconButton
        icon="eye-outline"
        label={t('rooms.link.open')}
        onPress={() => system.openUrl(link).catch(reportError)}
      />
      <IconButton
        icon="share-outline"
        label={t('rooms.link.share')}
        onPress={() => system.shareText(link).catch(reportError)}
      />
    </>
  );
}
