import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

import { ThemeScope } from './theme-scope';

interface ScreenProps {
  header?: ReactNode;
  /** The primary action, fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False gives the children the whole area without margins, for a FlashList or a custom layout. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  isAlwaysDark?: boolean;
  children: ReactNode;
}

/** The content padding of a scrolling screen, for a FlashList's contentContainerStyle. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN };

/** The frame of every screen: background, safe areas, scrolling and keyboard avoidance. */
export function Screen({ header, footer, isScrollable = true, scrollRef, isAlwaysDark, children }: ScreenProps) {
  const theme = useTheme();
  const colorScheme = isAlwaysDark ? 'dark' : theme.colorScheme;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar already clears the home bar.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1">
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            // A keyboard can scroll it even when it holds no control.
            tabIndex={0}
            bottomOffset={(footer ? footerHeight : 0) + SCREEN_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
          >
            <View className="grow gap-3" style={LIST_CONTENT_STYLE}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
            {children}
          </View>
        )}
        {footer && (
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
            <View
              className="gap-2 border-t border-border bg-surface px-4 pt-3"
              style={{ paddingBottom: bottomInset + 12 }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </ThemeScope>
  );
}

/** The space between the cards of a FlashList, for its ItemSeparatorComponent. */
export function CardSeparator() {
  return <View className="h-3" />;
}
