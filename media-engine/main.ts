import type { EngineMethods, HostMethods } from '@/lib/media/protocol';
import { createRpcEndpoint } from '@/lib/media/rpc';

import { extractAudio } from './audio/extract-audio';
import { renderCaption } from './caption';
import { renderCover } from './cover';
import { createHostFiles } from './host-files';
import { locateSubject } from './locate-subject';
import { probeSource } from './probe';
import { renderVideos } from './render-videos';
import { withSource } from './source';
import { listenToHost, postToHost } from './web-view';

const endpoint = createRpcEndpoint<EngineMethods, HostMethods>(postToHost, {
  probe: ({ input }) => withSource(files.createSource(input), (source) => probeSource(source, input.sizeBytes)),
  locateSubject: ({ input, ...range }, context) =>
    withSource(files.createSource(input), (source) => locateSubject(source, range, context)),
  async renderCover({ input, fileId, ...request }) {
    const { bytes, ...size } = await withSource(files.createSource(input), (source) => renderCover(source, request));
    await files.write(fileId, bytes);
    return size;
  },
  async extractAudio({ input, fileId, ...range }, { signal }) {
    // Audio is a small part of a file, so reading far ahead would mostly transfer video.
    const sparseSource = files.createSource(input, 'fileSystem');
    const samples = await withSource(sparseSource, (source) => extractAudio(source, range, signal));
    await files.write(fileId, new Uint8Array(samples.buffer));
  },
  renderCaption: async (request) => renderCaption(request),
  renderVideos: (request, context) => renderVideos(files, request, context),
});
const files = createHostFiles(endpoint.call);

listenToHost(endpoint.receiveMessage);
void endpoint.call('reportReady', { hasWebCodecs: true });
