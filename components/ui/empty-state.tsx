import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';

import { Button, type ButtonProps } from './button';
import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  /** A drawing, or the name of an icon to show in a medallion. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

function Medallion({ icon }: { icon: IconName }) {
  return (
    <View className="rounded-full bg-accent/10 p-4">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-accent/15">
        <Icon name={icon} size={36} color="accentText" />
      </View>
    </View>
  );
}

export function EmptyState({ illustration, title, message, action, secondaryAction }: EmptyStateProps) {
  // In a short window a smaller picture keeps the actions in view.
  const { isShort } = useWindowClass();
  const isMedallion = typeof illustration === 'string';
  const shortSpacingClassName = isMedallion ? 'gap-4 py-5' : 'gap-3';
  return (
    <View className={mergeClassNames('grow justify-center', isShort ? shortSpacingClassName : 'gap-5 py-6')}>
      <View className={isShort ? '-my-4 scale-75 items-center' : 'my-0 scale-100 items-center'}>
        {isMedallion ? <Medallion icon={illustration} /> : illustration}
      </View>
      <View className="gap-2 px-3">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      <View className="gap-3">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t, formatError } = useI18n();
  const message = formatError(error);
  useAnnouncement(message);
  return (
    <View role="alert" className="grow">
      <EmptyState
        illustration="alert-circle-outline"
        title={t('common.error.title')}
        message={message}
        action={{ label: t('common.action.retry'), onPress: onRetry }}
      />
    </View>
  );
}
