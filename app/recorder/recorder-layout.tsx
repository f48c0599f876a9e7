import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/hooks/use-i18n';

import { useRecorderSettings } from './use-recorder-settings';

interface RecorderLayoutProps {
  isLandscape: boolean;
  closeButton: ReactNode;
  switchButton: ReactNode;
  status: ReactNode;
  indicators: ReactNode;
  /** The teleprompter or the slate's text. It sits beside the front lens, so that the eyes stay near it. */
  prompt: ReactNode;
  tools: ReactNode;
  tip: ReactNode;
  controls: ReactNode;
}

function PortraitLayout(parts: RecorderLayoutProps) {
  return (
    <View pointerEvents="box-none" className="flex-1 gap-2 px-4 pb-3">
      <View className="-mx-2 min-h-11 flex-row items-center justify-between gap-2">
        <View className="w-11">{parts.closeButton}</View>
        {parts.status}
        <View className="w-11">{parts.switchButton}</View>
      </View>
      {parts.prompt}
      <View pointerEvents="none">{parts.indicators}</View>
      <View pointerEvents="box-none" className="-me-2 flex-1 items-end justify-end pb-1">
        {parts.tools}
      </View>
      {parts.tip}
      <View className="pt-2">{parts.controls}</View>
    </View>
  );
}

/** Text keeps to one side and to the bottom edge, which leaves the face in the middle uncovered. */
function LandscapeLayout(parts: RecorderLayoutProps) {
  const areSidesSwapped = useRecorderSettings((settings) => settings.areSidesSwapped);
  // The sides follow the lens, not the direction of the text.
  const isRightToLeft = useI18n().direction === 'rtl';
  const isTextAtStart = areSidesSwapped === isRightToLeft;
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 gap-2 p-2"
      style={{ flexDirection: isTextAtStart ? 'row' : 'row-reverse' }}
    >
      <View
        pointerEvents="box-none"
        className="flex-1 gap-1.5"
        style={{ alignItems: isTextAtStart ? 'flex-start' : 'flex-end' }}
      >
        <View pointerEvents="box-none" className="w-[42%] min-w-[200px] flex-1 gap-1.5 overflow-hidden">
          <View className="min-h-11 flex-row items-center gap-1">
            {parts.closeButton}
            {parts.status}
          </View>
          {parts.prompt}
          {parts.indicators}
        </View>
        <View pointerEvents="none" className="w-full max-w-[380px]">
          {parts.tip}
        </View>
      </View>
      <View pointerEvents="box-none" className="w-11 justify-between">
        <View className="h-11">{parts.switchButton}</View>
        {parts.tools}
        <View className="h-11" />
      </View>
      <View>{parts.controls}</View>
    </View>
  );
}

/** Arranges the recorder's parts over the picture, inside the safe area. */
export function RecorderLayout(props: RecorderLayoutProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" style={{ position: 'absolute', top, right, bottom, left }}>
      {props.isLandscape ? <LandscapeLayout {...props} /> : <PortraitLayout {...props} />}
    </View>
  );
}
