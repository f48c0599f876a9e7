import { getTrimmedDurationMs } from '@/lib/draft/draft';
import { sum } from '@/lib/math';
import type { RenderRequest, RenderResult } from '@/lib/media/protocol';
import type { RpcContext } from '@/lib/media/rpc';
import { throwIfCancelled } from '@/lib/user-error';
import { SECOND_MS } from '@/shared/units';

import { encodeVideos } from './encode';
import type { HostFiles } from './host-files';
import { copyPackets, preparePacketCopy } from './packet-copy';
import { openSource } from './source';
import type { OpenClip } from './timeline';

const PROGRESS_INTERVAL_MS = 200;

/** Yields the output time that it has reached, and returns its files. */
type RenderJob = AsyncGenerator<number, RenderResult[]>;

/** Always advances the job that is furthest behind, so that all read the same cached part of the source. */
async function runJobs(jobs: RenderJob[], onAdvance: (timeSec: number) => void): Promise<RenderResult[]> {
  const runningJobs = jobs.map((job) => ({ job, timeSec: 0 }));
  const results: RenderResult[] = [];
  try {
    for (let current = runningJobs[0]; current; current = runningJobs[0]) {
      onAdvance(current.timeSec);
      const step = await current.job.next();
      if (step.done) {
        results.push(...step.value);
        runningJobs.shift();
      } else {
        current.timeSec = Math.max(current.timeSec, step.value);
        runningJobs.sort((first, second) => first.timeSec - second.timeSec);
      }
    }
    return results;
  } finally {
    await Promise.allSettled(runningJobs.map(({ job }) => job.return([])));
  }
}

async function createJobs(files: HostFiles, clips: OpenClip[], { outputs, audioBitrate }: RenderRequest) {
  const copyOutput = outputs.find((output) => output.allowsPacketCopy);
  const copy = copyOutput && clips[0] ? await preparePacketCopy(clips[0], copyOutput, audioBitrate) : null;
  const encodedOutputs = outputs.filter(({ fileId }) => fileId !== copy?.fileId);
  const jobs: RenderJob[] = copy ? [copyPackets(files, copy)] : [];
  if (encodedOutputs.length > 0) jobs.push(encodeVideos(files, clips, encodedOutputs, audioBitrate));
  return jobs;
}

/** Writes every output of `request` in one pass over the clips. */
export async function renderVideos(files: HostFiles, request: RenderRequest, { signal, reportProgress }: RpcContext) {
  const durationSec = sum(request.clips.map(({ draft }) => getTrimmedDurationMs(draft))) / SECOND_MS;
  const clips: OpenClip[] = [];
  let reportedAtMs = -Infinity;
  try {
    for (const { input, draft } of request.clips)
      clips.push({ source: await openSource(files.createSource(input)), draft });
    return await runJobs(await createJobs(files, clips, request), (timeSec) => {
      throwIfCancelled(signal);
      if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = performance.now();
      reportProgress(Math.min(1, timeSec / durationSec));
    });
  } finally {
    clips.forEach(({ source }) => source.close());
  }
}
