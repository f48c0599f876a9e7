import { BottomSheetModal, BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, TRANSITION_DURATION_MS } from '@/constants/design-tokens';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { DismissibleBackdrop, FixedBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheet-parts';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose(): void;
  /** False ignores a swipe and a tap on the backdrop, which protects typed text. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** The handle above the content, and the space to keep between a field and the keyboard. */
const FIELD_CLEARANCE = 64;
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
/** The border separates a dark sheet from its backdrop. The margin moves its sides off the screen. */
const BACKGROUND_STYLE = { borderRadius: RADII.sheet, borderWidth: 1, marginHorizontal: -1 };

/**
 * A bottom sheet that is open while it is mounted: `{isEditing && <Sheet … />}`.
 * Its content renders at the app's root, one commit after its owner. So it reads no context that a screen provides,
 * and a text field whose state the owner holds takes `defaultValue`, since a late `value` would move the cursor.
 */
export function Sheet({ title, onClose, isDismissible = true, children }: SheetProps) {
  const { t } = useI18n();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { height: windowHeight } = useWindowDimensions();
  const topInset = insets.top + SCREEN_MARGIN;
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // The library leaves a sheet on the screen if it unmounts before its opening animation has started.
      modal?.dismiss();
    };
  }, []);

  useHardwareBack(onClose);

  /** The keyboard's padding lifts the fields only until the sheet has its full height. The rest takes a scroll. */
  function revealFocusedField() {
    if (keyboardHeight === 0 || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const coveredHeight = topInset + top + height + FIELD_CLEARANCE + keyboardHeight - windowHeight;
      if (coveredHeight > 0) scrollRef.current?.scrollTo({ y: Math.min(coveredHeight, top) });
    });
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the sheet one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      stackBehavior="push"
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={isDismissible}
      // A pan on the content would take the drags of sliders and trim handles.
      enableContentPanningGesture={false}
      containerComponent={SheetContainer}
      backdropComponent={isDismissible ? DismissibleBackdrop : FixedBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={[BACKGROUND_STYLE, { backgroundColor: colors.background, borderColor: colors.border }]}
      handleComponent={SheetHandle}
      // The library also reports the closing animation that follows an unmount, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <ThemeScope colorScheme={colorScheme}>
          <View
            ref={contentRef}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            onLayout={revealFocusedField}
            className="gap-3 px-4"
            style={{ paddingBottom: Math.max(keyboardHeight, insets.bottom) + SCREEN_MARGIN }}
          >
            <View className="flex-row items-center justify-between gap-3">
              <Text
                role="heading"
                variant="title"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
                className="min-w-0 shrink"
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.action.close')} className="-me-2" onPress={onClose} />
            </View>
            {children}
          </View>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
