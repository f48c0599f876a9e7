import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TRANSITION_DURATION_MS } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import { hideToast, useToast } from '@/hooks/use-toast';

import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Keeps the toast below a header, whose buttons stay within reach. */
const HEADER_CLEARANCE = 60;

/** Shows the toast that showToast asks for. The app's root renders it once. */
export function ToastHost() {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(
      hideToast,
      toast.tone === 'danger' || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={{ position: 'absolute', top: insets.top + HEADER_CLEARANCE, left: SCREEN_MARGIN, right: SCREEN_MARGIN }}
    >
      <ThemeScope colorScheme="dark">
        <View
          role="alert"
          className="flex-row items-center gap-2.5 rounded-card border border-border bg-surfaceMuted py-1 pe-1 ps-4"
        >
          <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={tone} />
          <Text weight="medium" className="flex-1 py-2">
            {message}
          </Text>
          {action ? (
            <Button
              label={action.label}
              variant="plain"
              size="small"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          ) : (
            <IconButton icon="close" label={t('common.action.close')} color="textMuted" onPress={hideToast} />
          )}
        </View>
      </ThemeScope>
    </Animated.View>
  );
}
