import { useEffect, useState } from 'react';

import { Button, Text } from '@/components/ui';
import { useApiMutation, type CallApi } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { showToast } from '@/hooks/use-toast';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

/** Gives the first mail time to arrive, since a new code replaces the previous one. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendButton({ resendCode }: { resendCode(callApi: CallApi): Promise<unknown> }) {
  const { t } = useI18n();
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingMs = Math.min(RESEND_DELAY_MS, sentAtMs + RESEND_DELAY_MS - nowMs);
  const isWaiting = remainingMs > 0;
  const resend = useApiMutation(resendCode, {
    onSuccess() {
      setSentAtMs(Date.now());
      showToast({ message: t('account.resent') });
    },
  });

  useEffect(() => {
    if (!isWaiting) return;
    const intervalId = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  if (isWaiting) {
    return (
      <Text color="textMuted" isTabular className="py-3 text-center">
        {t('account.resendIn', { time: formatTimecode(remainingMs) })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      size="small"
      label={t('account.resend')}
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
