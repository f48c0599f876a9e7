import { Text, type TextProps } from '@/components/ui';
import { maskText } from '@/lib/rehearsal/mask-text';
import type { HideMode } from '@/lib/rehearsal/settings';
import { listSpeechSegments } from '@/lib/script/speech';
import type { Speech } from '@/lib/script/types';

/** Keeps the current line just larger than its neighbours at the largest text size, so that it fits the list. */
const MAX_TITLE_FONT_SCALE = 1.6;

interface SpeechTextProps extends TextProps {
  speech: Speech;
  hideMode?: HideMode;
}

/** A speech with its directions in place, set apart from the spoken words. */
export function SpeechText({ speech, hideMode = 'visible', ...textProps }: SpeechTextProps) {
  const maxFontSizeMultiplier = textProps.variant === 'title' ? MAX_TITLE_FONT_SCALE : 2;
  return (
    <Text maxFontSizeMultiplier={maxFontSizeMultiplier} {...textProps}>
      {listSpeechSegments(speech).map(({ text, isDirection }, index) =>
        isDirection ? (
          <Text
            key={index}
            variant={textProps.variant}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            weight="regular"
            color="textMuted"
          >
            {text}
          </Text>
        ) : (
          maskText(text, hideMode)
        ),
      )}
    </Text>
  );
}

/** Fills its row, so that it aligns with the speech in a script of either direction. */
export function SpeakerLabel(props: TextProps) {
  return <Text variant="caption" weight="bold" className="uppercase tracking-[0.6px]" {...props} />;
}
