import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useI18n } from '@/hooks/use-i18n';

import { mergeClassNames } from './class-names';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  /** A short state after the title, such as whether a draft is saved. */
  status?: string;
  /** `close` suits a task that slides up; `back` suits a screen that is pushed. */
  leading?: 'back' | 'close';
  trailing?: ReactNode;
}

export function Header({ title, status, leading = 'back', trailing }: HeaderProps) {
  const { t } = useI18n();
  const navigation = useNavigation();
  // The leading side copies the trailing side's width, which centres the title, and gives that width up first.
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <View className="min-w-11 flex-row" style={{ width: trailingWidth, flexShrink: 1000 }}>
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.action.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View className={mergeClassNames('shrink grow items-center', status && 'px-2')}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={status ? 1 : 2}
          maxFontSizeMultiplier={1.4}
          className="max-w-full text-center"
        >
          {title}
        </Text>
        {status && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {status}
          </Text>
        )}
      </View>
      <View
        className="min-w-11 max-w-[50%] flex-row items-center justify-end"
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

/** Below this window width, a long title at full size leaves no space for two buttons. */
const MIN_FULL_SIZE_WIDTH = 340;

/** The header of a root tab. */
export function LargeHeader({ title, trailing }: Pick<HeaderProps, 'title' | 'trailing'>) {
  const { width } = useWindowDimensions();
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-2 px-4 pb-1">
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="shrink"
        style={width < MIN_FULL_SIZE_WIDTH && { fontSize: 28 }}
      >
        {title}
      </Text>
      <View className="flex-row items-center gap-1">{trailing}</View>
    </View>
  );
}
