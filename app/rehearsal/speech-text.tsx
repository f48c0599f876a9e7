import { Text, type TextProps } from '@/components/ui';
import { maskText } from '@/lib/rehearsal/mask-text';
import type { HideMode } from '@/lib/rehearsal/settings';
import { listSpeechSegments } from '@/lib/script/speech';
import type { Speech } from '@/lib/script/types';

interface SpeechTextProps extends TextProps {
  speech: Speech;
  hideMode?: HideMode;
}

/** A speech with its directions in place, set apart from the spoken words. */
export function SpeechText({ speech, hideMode = 'visible', ...textProps }: SpeechTextProps) {
  return (
    <Text {...textProps}>
      {listSpeechSegments(speech).map(({ text, isDirection }, index) =>
        isDirection ? (
          <Text key={index} variant={textProps.variant} weight="regular" color="textMuted">
            {text}
          </Text>
        ) : (
          maskText(text, hideMode)
        ),
      )}
    </Text>
  );
}

export function SpeakerLabel(props: TextProps) {
  return <Text variant="caption" weight="bold" className="shrink self-start uppercase tracking-[0.6px]" {...props} />;
}
