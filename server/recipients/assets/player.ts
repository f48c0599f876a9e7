import { getElement } from '@/server/pages/browser';

const video = getElement<HTMLVideoElement>('video');
const errorNotice = getElement('#playback-error');

function updateErrorNotice() {
  errorNotice.hidden = video.error === null;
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
video.addEventListener('error', updateErrorNotice);
video.addEventListener('loadstart', updateErrorNotice);
updateErrorNotice();
