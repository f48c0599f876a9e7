import { getElement, handleJsonForm } from '@/server/pages/browser';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

const video = getElement<HTMLVideoElement>('video');
const form = getElement<HTMLFormElement>('#note-form');
const textInput = getElement<HTMLTextAreaElement>('[name=text]', form);
const timeLabel = getElement('[data-template]', form);

function capturePosition() {
  const atMs = Math.round(video.currentTime * SECOND_MS);
  getElement<HTMLInputElement>('[name=atMs]', form).value = String(atMs);
  getElement<HTMLInputElement>('[name=videoId]', form).value =
    getElement<HTMLInputElement>('[name=version]:checked').value;
  timeLabel.textContent = (timeLabel.dataset.template ?? '').replace('{{time}}', formatTimecode(atMs));
}

// The time follows playback until typing starts. After that, only a deliberate action moves it.
video.addEventListener('timeupdate', () => {
  if (textInput.value === '') capturePosition();
});
video.addEventListener('seeking', capturePosition);
video.addEventListener('loadstart', capturePosition);
getElement('#note-time').addEventListener('click', capturePosition);

// Whitespace alone would pass `required` and then be refused by the server.
textInput.addEventListener('input', () => {
  if (textInput.value.trim() === '') textInput.value = '';
});
handleJsonForm(form, () => {
  textInput.value = '';
  capturePosition();
});
