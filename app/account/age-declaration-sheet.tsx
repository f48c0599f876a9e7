import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { useSessionActions } from '@/hooks/use-session';

/** Returns the mutation that records the 18+ declaration, together with the store's age signal. */
export function useAgeDeclaration(onDeclared?: () => void) {
  const { requestAgeSignal } = useServices();
  const { saveAccount } = useSessionActions();
  return useApiMutation(
    async (callApi) => callApi('updateAccount', { body: { declared18: true, ageSignal: await requestAgeSignal() } }),
    {
      showsErrorInline: true,
      onSuccess(account) {
        saveAccount(account);
        onDeclared?.();
      },
    },
  );
}

export function AgeDeclarationSheet({ onClose }: { onClose(): void }) {
  const { t, formatError } = useI18n();
  const declaration = useAgeDeclaration(onClose);
  return (
    <Sheet title={t('account.hosting.declaration')} onClose={onClose}>
      <Text color="textMuted">{t('account.hosting.declarationMessage')}</Text>
      {declaration.error && <Notice tone="danger" message={formatError(declaration.error)} />}
      <Button
        label={t('account.hosting.confirm')}
        isLoading={declaration.isPending}
        onPress={() => declaration.mutate()}
      />
    </Sheet>
  );
}
