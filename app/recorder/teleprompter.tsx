import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ScriptLine } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { sum } from '@/lib/math';
import { estimateSpeechDurationMs, getPauseMs } from '@/lib/recorder/line-timing';

import { OverlayText } from './overlay';
import { useRecorderSettings } from './use-recorder-settings';
import type { TakeReader } from './use-take-reader';

const FONT_SIZE = 22;
const LINE_SPACING = 1.3;
/** Bounds the number of views. A page is about 20 minutes of dialogue. */
const PAGE_LINE_COUNT = 300;

interface ScrollingLinesProps {
  lines: ScriptLine[];
  myRole: string | null;
  maxHeight: number;
  /** The time in which the text scrolls through, or null to hold it at its start. */
  durationMs: number | null;
}

function ScrollingLines({ lines, myRole, maxHeight, durationMs }: ScrollingLinesProps) {
  const fontSize = FONT_SIZE * useRecorderSettings((settings) => settings.textScale);
  const [contentHeight, setContentHeight] = useState(0);
  const progress = useSharedValue(0);
  const height = Math.min(maxHeight, contentHeight);
  const distance = Math.max(0, contentHeight - height);
  // The position being read moves through the whole text, and the text follows to keep it mid-window.
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(distance, Math.max(0, progress.get() * contentHeight - height / 2)) }],
  }));

  useEffect(() => {
    // Scrolling is the teleprompter's function, so it also runs under reduced motion.
    const config = { duration: durationMs ?? 0, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(withTiming(durationMs === null ? 0 : 1, config));
  }, [durationMs, progress]);

  return (
    <View style={{ height }}>
      <Animated.View style={[{ position: 'absolute', width: '100%' }, scrollStyle]}>
        <View className="gap-2 px-4 py-2.5" onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
          {lines.map(({ id, speaker, text }) => {
            const isOwnLine = myRole === null || speaker === myRole;
            return (
              <View key={id} className={isOwnLine ? 'opacity-100' : 'opacity-70'}>
                <OverlayText
                  variant="caption"
                  weight="bold"
                  color={isOwnLine ? 'accent' : 'onScrim'}
                  className="text-center"
                >
                  {speaker}
                </OverlayText>
                <OverlayText
                  weight={isOwnLine ? 'semibold' : 'regular'}
                  className="text-center"
                  style={{ fontSize, lineHeight: fontSize * LINE_SPACING }}
                >
                  {text}
                </OverlayText>
              </View>
            );
          })}
        </View>
      </Animated.View>
    </View>
  );
}

interface TeleprompterProps {
  reader: TakeReader;
  isRecording: boolean;
  maxHeight: number;
}

/** Scrolls through the whole script at the chosen speed, one page after another. */
function ScrollingScript({ reader, isRecording, maxHeight }: TeleprompterProps) {
  const speedScale = useRecorderSettings((settings) => settings.speedScale);
  const [startIndex, setStartIndex] = useState(0);
  const endIndex = startIndex + PAGE_LINE_COUNT;
  const lines = reader.lines.slice(startIndex, endIndex);
  const durationMs = isRecording ? sum(lines.map(({ text }) => estimateSpeechDurationMs(text))) / speedScale : null;
  const hasNextPage = endIndex < reader.lines.length;

  useEffect(() => {
    if (durationMs === null || !hasNextPage) return;
    const timer = setTimeout(() => setStartIndex(endIndex), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, hasNextPage, endIndex]);

  return (
    <ScrollingLines
      key={startIndex}
      lines={lines}
      myRole={reader.myRole}
      maxHeight={maxHeight}
      durationMs={durationMs}
    />
  );
}

function CuedLine({ reader, isRecording, maxHeight }: TeleprompterProps) {
  const { t } = useI18n();
  const pauseScale = useRecorderSettings((settings) => settings.pauseScale);
  const line = reader.lines[reader.lineIndex];
  if (!line) {
    return (
      <OverlayText variant="headline" className="m-auto">
        {t('recorder.reader.end')}
      </OverlayText>
    );
  }
  const durationMs = isRecording ? getPauseMs(line, pauseScale) : null;
  return (
    <ScrollingLines key={line.id} lines={[line]} myRole={reader.myRole} maxHeight={maxHeight} durationMs={durationMs} />
  );
}

/** Scrolls the script. With the reader on, it shows the cued line instead. */
export function Teleprompter(props: TeleprompterProps) {
  return (
    <View className="min-h-14 overflow-hidden rounded-card bg-background/80">
      {props.reader.isOn ? <CuedLine {...props} /> : <ScrollingScript {...props} />}
    </View>
  );
}
