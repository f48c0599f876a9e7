// The library's own parts announce themselves with fixed English labels, so these replace them.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: '',
  accessibilityHint: '',
} as const;

const styles = StyleSheet.create({ container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

const useOpenSheetCount = create(() => 0);

/** Hides `children` from TalkBack while a sheet is open, because Android has no modal views within a window. */
export function SheetUnderlay({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <View collapsable={false} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'} className="flex-1">
      {children}
    </View>
  );
}

/** Keeps VoiceOver inside the sheet. iOS hides only the siblings of a modal view, and this one is the navigator's. */
export function SheetContainer({ children }: PropsWithChildren) {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

export function DismissibleBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} />;
}

export function FixedBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-textMuted/40" />
    </View>
  );
}
