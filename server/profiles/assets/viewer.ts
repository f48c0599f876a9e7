import { getElement } from '@/server/pages/browser';

const dialog = getElement<HTMLDialogElement>('#viewer');
const slides = getElement('#viewer-slides');
const links = [...document.querySelectorAll<HTMLAnchorElement>('a.photo')];
const images = links.map((link) => getElement<HTMLImageElement>('img', link));

const getSlideIndex = () => Math.round(slides.scrollLeft / slides.clientWidth);

function updateCaption() {
  getElement('#viewer-caption').textContent = images[getSlideIndex()]?.alt ?? '';
}

/** An `index` past either end wraps around. */
function showSlide(index: number) {
  slides.scrollLeft = ((index + images.length) % images.length) * slides.clientWidth;
  updateCaption();
}

slides.append(...images.map((image) => image.cloneNode()));
slides.addEventListener('scroll', updateCaption);
for (const [index, link] of links.entries()) {
  link.addEventListener('click', (event) => {
    event.preventDefault();
    dialog.showModal();
    // The arrow keys scroll the focused element.
    slides.focus();
    showSlide(index);
  });
}
getElement('#viewer-previous').addEventListener('click', () => showSlide(getSlideIndex() - 1));
getElement('#viewer-next').addEventListener('click', () => showSlide(getSlideIndex() + 1));
getElement('#viewer-close').addEventListener('click', () => dialog.close());
