import { getActiveCues, getTrimmedDurationMs, type DraftContent } from '@/lib/draft/draft';
import { sum } from '@/lib/math';
import { UserError } from '@/lib/user-error';
import { formatTimecode } from '@/shared/format';
import type { Ratio } from '@/shared/ratio';
import { MEGABYTE } from '@/shared/units';

import {
  computeMaxDurationMs,
  computeMaxSizeBytes,
  computeMediaBitrate,
  getShortSide,
  MAX_AUDIO_BITRATE,
  MAX_SHORT_SIDE,
  selectAudioBitrate,
  selectVideoSetting,
  type VideoSetting,
} from './bitrate';
import { isIdentityCrop, type Size } from './crop';

/** A take's file. `width` and `height` are its upright display size. */
export interface VideoSource extends Size {
  uri: string;
  durationMs: number;
  sizeBytes: number;
}

export interface ExportClip {
  source: VideoSource;
  draft: DraftContent;
}

export interface ExportRequest {
  /** Joined in this order. */
  clips: ExportClip[];
  ratios: readonly Ratio[];
  /** The limit for each file; null asks for the best quality. */
  maxSizeBytes: number | null;
}

export interface OutputPlan extends VideoSetting {
  ratio: Ratio;
  /** The size estimate: an upper bound that size fitting enforces, and at most the requested limit. */
  maxSizeBytes: number;
  /** Whether the draft leaves the picture unchanged. The engine then copies packets if the source allows it. */
  allowsPacketCopy: boolean;
}

/** Plain data that describes one required file in each ratio. */
export interface ExportPlan {
  /** Each draft holds only the cues that are burnt in, sorted and clipped to its trim. */
  clips: ExportClip[];
  durationMs: number;
  audioBitrate: number;
  /** The requested limit for each file, or null for none. Only this, and not an estimate, can fail an export. */
  sizeLimitBytes: number | null;
  outputs: OutputPlan[];
}

/** A trimmed range can be this much denser than the average of its source. */
const MAX_BITRATE_VARIATION = 1.5;
/** An encoder needs some seconds to settle on its bitrate, so a short video gets the bytes of this much more. */
const RATE_CONTROL_ALLOWANCE_MS = 1000;

/** No watchable setting fits in `maxSizeBytes`. A video of `suggestedDurationMs` would. */
export class SizeLimitError extends UserError {
  constructor(
    maxSizeBytes: number,
    readonly suggestedDurationMs: number,
  ) {
    super('media.error.sizeLimit', {
      maxMegabytes: Number((maxSizeBytes / MEGABYTE).toFixed(2)),
      duration: formatTimecode(suggestedDurationMs),
    });
    this.name = 'SizeLimitError';
  }
}

function normalizeClip({ source, draft }: ExportClip): ExportClip {
  const { trimInMs } = draft;
  const trimOutMs = Math.min(draft.trimOutMs, source.durationMs);
  if (!(trimOutMs > trimInMs)) {
    throw new RangeError(`trimInMs (${trimInMs}) must be less than trimOutMs and the source's duration (${trimOutMs})`);
  }
  const subtitles = getActiveCues(draft)
    .map((cue) => ({ ...cue, startMs: Math.max(cue.startMs, trimInMs), endMs: Math.min(cue.endMs, trimOutMs) }))
    .filter((cue) => cue.endMs > cue.startMs && cue.text.trim() !== '')
    .sort((first, second) => first.startMs - second.startMs);
  return { source, draft: { ...draft, trimOutMs, subtitles } };
}

/** Returns an upper bound for the size of a packet copy, or null if the picture changes. */
function estimateCopyBytes([clip, ...otherClips]: ExportClip[], ratio: Ratio): number | null {
  if (!clip || otherClips.length > 0) return null;
  const { source, draft } = clip;
  const isUnchanged = draft.subtitles.length === 0 && isIdentityCrop(draft.crop[ratio], source, ratio);
  if (!isUnchanged || getShortSide(source) > MAX_SHORT_SIDE) return null;
  const durationMs = getTrimmedDurationMs(draft);
  const sourceShare = Math.min(1, (MAX_BITRATE_VARIATION * durationMs) / source.durationMs);
  return Math.ceil(source.sizeBytes * sourceShare) + computeMaxSizeBytes(MAX_AUDIO_BITRATE, durationMs);
}

export const getMaxShortSide = (clips: ExportClip[]) => Math.max(...clips.map(({ source }) => getShortSide(source)));

/** Returns the plan for `request`. Throws SizeLimitError when no watchable setting fits. It reads no file. */
export function createExportPlan(request: ExportRequest): ExportPlan {
  if (request.clips.length === 0) throw new RangeError('clips must not be empty');
  const clips = request.clips.map(normalizeClip);
  const durationMs = sum(clips.map(({ draft }) => getTrimmedDurationMs(draft)));
  const limitBytes = request.maxSizeBytes ?? Infinity;
  const mediaBitrate = computeMediaBitrate(limitBytes, durationMs);
  const audioBitrate = selectAudioBitrate(mediaBitrate);

  const outputs = request.ratios.map((ratio): OutputPlan => {
    const setting = selectVideoSetting(ratio, getMaxShortSide(clips), mediaBitrate - audioBitrate);
    if (!setting) throw new SizeLimitError(limitBytes, computeMaxDurationMs(limitBytes));
    const encodeBytes = computeMaxSizeBytes(
      setting.videoBitrate + audioBitrate,
      durationMs + RATE_CONTROL_ALLOWANCE_MS,
    );
    const copyBytes = estimateCopyBytes(clips, ratio);
    const maxSizeBytes = Math.floor(Math.min(limitBytes, Math.max(encodeBytes, copyBytes ?? 0)));
    return { ratio, ...setting, maxSizeBytes, allowsPacketCopy: copyBytes !== null };
  });
  return { clips, durationMs, audioBitrate, sizeLimitBytes: request.maxSizeBytes, outputs };
}

/** Returns the free space that running `plan` needs: every file, and the second version that size fitting may write. */
export const getRequiredFreeBytes = (plan: ExportPlan) => 2 * sum(plan.outputs.map((output) => output.maxSizeBytes));
