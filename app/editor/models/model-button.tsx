import { View } from 'react-native';

import { Button, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

interface ModelButtonProps {
  label: string;
  icon: IconName;
  isReady: boolean;
  onRun(): void;
  onDownload(): void;
}

/** Runs a task that needs a language model. Without the model the task is disabled, and a tap opens the prompt. */
export function ModelButton({ label, icon, isReady, onRun, onDownload }: ModelButtonProps) {
  const { t } = useI18n();
  if (isReady)
    return <Button size="small" variant="secondary" icon={icon} label={label} className="grow" onPress={onRun} />;
  return (
    <Touchable
      label={`${label}, ${t('editor.models.download')}`}
      className="min-h-11 shrink grow flex-row items-center justify-center gap-2 rounded-full border border-border px-2 py-1"
      onPress={onDownload}
    >
      <Icon name={icon} size={18} color="textMuted" />
      <View className="shrink">
        <Text variant="secondary" weight="semibold" color="textMuted" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text variant="caption" weight="semibold" color="accentText" maxFontSizeMultiplier={1.4}>
          {t('editor.models.download')}
        </Text>
      </View>
    </Touchable>
  );
}
