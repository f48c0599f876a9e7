import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { LIST_CONTENT_STYLE } from '@/components/ui';
import type { ScriptLine } from '@/db/schema';
import type { HideMode } from '@/lib/rehearsal/settings';

import { LineRow } from './line-row';
import { TurnStatus } from './turn-status';
import type { Rehearsal } from './use-rehearsal';

/** Leaves the cue above the current line in view. */
const CURRENT_LINE_VIEW_POSITION = 0.5;

interface ScriptListProps {
  lines: ScriptLine[];
  myRole: string | null;
  hideMode: HideMode;
  rehearsal: Rehearsal;
  header: ReactElement | null;
  onStartAt(index: number): void;
}

export function ScriptList({ lines, myRole, hideMode, rehearsal, header, onStartAt }: ScriptListProps) {
  const { lineIndex, cueCount, turn, isListening, monitor } = rehearsal;
  const listRef = useRef<FlashListRef<ScriptLine>>(null);
  const isMotionReduced = useReducedMotion();
  // A revealed line hides again with the next cue.
  const [revealedCueCount, setRevealedCueCount] = useState<number | null>(null);
  const revealLine = useCallback(() => setRevealedCueCount(cueCount), [cueCount]);
  const [listHeight, setListHeight] = useState(0);

  useEffect(() => {
    const list = listRef.current;
    if (cueCount === 0 || !list) return;
    // Centring a line that is taller than the list would hide its first words.
    const isTallerThanList = (list.getLayout(lineIndex)?.height ?? 0) > listHeight;
    void list.scrollToIndex({
      index: lineIndex,
      viewPosition: isTallerThanList ? 0 : CURRENT_LINE_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [lineIndex, cueCount, listHeight, isMotionReduced]);

  function renderLine({ item: line, index }: { item: ScriptLine; index: number }) {
    const isCurrent = index === lineIndex;
    const isMine = line.speaker === myRole;
    const isHidden = isMine && hideMode !== 'visible' && !(isCurrent && revealedCueCount === cueCount);
    return (
      <LineRow
        line={line}
        index={index}
        position={isCurrent ? 'current' : index < lineIndex ? 'past' : 'upcoming'}
        isMine={isMine}
        hideMode={isHidden ? hideMode : 'visible'}
        status={isCurrent && <TurnStatus turn={turn} isListening={isListening} monitor={monitor} />}
        onPress={isCurrent && isHidden ? revealLine : onStartAt}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={renderLine}
      ListHeaderComponent={header}
      contentContainerStyle={LIST_CONTENT_STYLE}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
