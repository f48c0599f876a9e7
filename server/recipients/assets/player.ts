import { getElement } from '@/server/pages/browser';

/** The app uploads its list thumbnail as the poster. */
const POSTER_WIDTH = 480;
const FIRST_FRAME_SEC = 0.001;

const video = getElement<HTMLVideoElement>('video');
const errorNotice = getElement('#playback-error');

function updateErrorNotice() {
  errorNotice.hidden = video.error === null;
}

/** A poster looks soft in a larger player. A seek replaces it with a decoded frame, while removing it leaves black. */
function showFirstFrame() {
  if (video.clientWidth > POSTER_WIDTH && video.currentTime === 0) video.currentTime = FIRST_FRAME_SEC;
}

function selectVersion({ url = '', posterUrl = '', label = '', ratio }: DOMStringMap) {
  video.poster = posterUrl;
  video.src = url;
  video.dataset.ratio = ratio;
  video.setAttribute('aria-label', label);
}

for (const input of document.querySelectorAll<HTMLInputElement>('[name=version]')) {
  input.addEventListener('change', () => selectVersion(input.dataset));
}
video.addEventListener('loadedmetadata', showFirstFrame);
if (video.readyState >= video.HAVE_METADATA) showFirstFrame();
video.addEventListener('error', updateErrorNotice);
video.addEventListener('loadstart', updateErrorNotice);
updateErrorNotice();
