// The library's own parts announce themselves with fixed English labels, so these replace them.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: '',
  accessibilityHint: '',
} as const;

const styles = StyleSheet.create({ container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

/** Keeps VoiceOver inside the sheet. iOS hides only the siblings of a modal view, and this one is the navigator's. */
export function SheetContainer({ children }: PropsWithChildren) {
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
