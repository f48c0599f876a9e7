import { build, parse } from 'subsrt-ts';

import type { SubtitleCue } from '@/lib/draft/draft';
import { UserError } from '@/lib/user-error';
import { SUBTITLE_FILE_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

export type SubtitleFormat = 'srt' | 'vtt';
type TimedText = Pick<SubtitleCue, 'startMs' | 'endMs' | 'text'>;

export const SUBTITLE_MIME_TYPES: Record<SubtitleFormat, string> = { srt: 'application/x-subrip', vtt: 'text/vtt' };

/** A longer block is no cue, and would make the library's regular expressions take quadratic time. */
const MAX_BLOCK_LENGTH = 2000;
const REPLACEMENT_CHARACTER = '\ufffd';
/** Matches a cue's arrow in UTF-16 too, where a zero byte follows each character. */
const TIMING_ARROW = /-\0?-\0?>/;
const WEBVTT_ESCAPES = [
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
] as const;

const escapeText = (text: string) =>
  WEBVTT_ESCAPES.reduce((result, [character, entity]) => result.replaceAll(character, entity), text);

const unescapeText = (text: string) =>
  WEBVTT_ESCAPES.reduceRight(
    (result, [character, entity]) => result.replaceAll(entity, character),
    text.replaceAll('&nbsp;', ' ').replace(/&(lrm|rlm);/g, ''),
  );

/** Call it before reading a file into memory. */
export function assertSubtitleFileSize(sizeBytes: number): void {
  if (sizeBytes <= SUBTITLE_FILE_LIMITS.maxSizeBytes) return;
  const maxMegabytes = SUBTITLE_FILE_LIMITS.maxSizeBytes / MEGABYTE;
  throw new UserError('exporting.subtitleFile.tooLarge', { maxMegabytes });
}

/** Drops control characters, and pads the fraction of a time: the library would read "01.5" as 1.005 s. */
function normalizeLine(line: string): string {
  const text = line
    .replaceAll('\t', ' ')
    .replace(/\p{Cc}/gu, '')
    .trim();
  if (!TIMING_ARROW.test(text)) return text;
  return text.replace(/(:\d\d[.,])(\d+)/g, (_, seconds: string, fraction: string) => seconds + fraction.padEnd(3, '0'));
}

/** Returns `text` with LF line ends, trimmed lines, and one empty line before each cue, which the library requires. */
function normalizeBlocks(text: string): string {
  const lines = text.split(/\r{1,2}\n|\r|\n/).map(normalizeLine);
  return lines
    .join('\n')
    .replace(/\n(\d+\n)?(?=[\d:.,]+ *-->)/g, '\n\n')
    .split(/\n{2,}/)
    .map((block) => block.trim())
    .filter((block) => block.length <= MAX_BLOCK_LENGTH)
    .join('\n\n');
}

/**
 * Parses an SRT or WebVTT file in UTF-8 into cues of `lang` sorted by start time.
 * Markup, empty cues and cues without a duration are dropped. Throws a UserError for an unusable file.
 */
export function parseSubtitleFile(bytes: Uint8Array, lang: string): SubtitleCue[] {
  assertSubtitleFileSize(bytes.length);
  const text = new TextDecoder().decode(bytes);
  const isOtherEncoding = text.includes(REPLACEMENT_CHARACTER) && TIMING_ARROW.test(text);
  if (isOtherEncoding) throw new UserError('exporting.subtitleFile.wrongEncoding');
  // The library's WebVTT grammar includes SRT, and unlike its SRT grammar accepts a cue without a number.
  const cues = parse(normalizeBlocks(text), { format: 'vtt' })
    .filter((caption) => caption.type === 'caption')
    .map((caption) => ({ startMs: caption.start, endMs: caption.end, text: unescapeText(caption.text).trim(), lang }))
    .filter((cue) => cue.text !== '' && cue.endMs > cue.startMs);
  const { maxCueCount } = SUBTITLE_FILE_LIMITS;
  if (cues.length === 0) throw new UserError('exporting.subtitleFile.unreadable');
  if (cues.length > maxCueCount) throw new UserError('exporting.subtitleFile.tooManyCues', { maxCueCount });
  return cues.sort((first, second) => first.startMs - second.startMs);
}

/** Returns the UTF-8 bytes of a subtitle file that holds `cues`. */
export function formatSubtitleFile(cues: readonly TimedText[], format: SubtitleFormat): Uint8Array<ArrayBuffer> {
  const captions = cues.map((cue, index) => {
    const [start, end] = [Math.round(cue.startMs), Math.round(cue.endMs)];
    // An empty line would end the cue.
    const lines = cue.text.split(/\r?\n/).filter((line) => line.trim() !== '');
    const text = format === 'vtt' ? escapeText(lines.join('\n')) : lines.join('\n');
    return { type: 'caption' as const, index: index + 1, start, end, duration: end - start, content: text, text };
  });
  return new TextEncoder().encode(build(captions, { format, eol: '\n' }));
}
