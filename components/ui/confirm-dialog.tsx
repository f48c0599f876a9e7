import { Modal, Platform, ScrollView, View } from 'react-native';

import { answerConfirmation, useConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

/** While a modal fades out, iOS refuses to present what the answer opens, such as a share sheet or another dialog. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

/** Shows the dialog that requestConfirmation asks for. The app's root renders it once. */
export function ConfirmDialog() {
  const { t } = useI18n();
  const { colorScheme } = useTheme();
  const pending = useConfirmation((state) => state.pending);
  if (!pending) return null;
  const cancel = () => answerConfirmation(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={pending.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancel}
    >
      <ThemeScope colorScheme={colorScheme} className="flex-1">
        <ScrollView className="bg-scrim/60" contentContainerClassName="grow items-center justify-center px-6 py-16">
          <View
            role="alertdialog"
            aria-label={pending.title}
            className="w-full max-w-sm gap-2 rounded-sheet border border-border bg-surface p-5"
          >
            <Text role="heading" variant="title" className="text-center">
              {pending.title}
            </Text>
            <Text color="textMuted" className="pb-3 text-center">
              {pending.message}
            </Text>
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'danger' : 'primary'}
              onPress={() => answerConfirmation(true)}
            />
            <Button label={pending.cancelLabel ?? t('common.action.cancel')} variant="secondary" onPress={cancel} />
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
