import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It is part of the row's touch target, so it holds no control. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row. */
  action?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, action, isDestructive, onPress, ...touchableProps } = props;
  const color = isDestructive ? 'danger' : 'text';
  const hasChevron = onPress && trailing === undefined && !action && !isDestructive;
  const className = mergeClassNames(ROW_CLASS_NAME, action ? 'pe-1' : undefined);
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-surfaceMuted">
          <Icon name={icon} size={19} color={color} />
        </View>
      )}
      <View className="flex-1 items-start">
        <Text weight="semibold" color={color} className="max-w-full">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted" className="max-w-full">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          feedback="highlight"
          className={className}
          onPress={onPress}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action && <View className="pe-1.5">{action}</View>}
    </View>
  );
}
