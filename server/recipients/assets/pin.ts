import { getElement } from '@/server/pages/browser';
import { extractDigits } from '@/shared/digits';

const input = getElement<HTMLInputElement>('.pin input');
const cells = [...document.querySelectorAll('.pin span')];

function updateCells() {
  input.value = extractDigits(input.value).slice(0, cells.length);
  const activeIndex = Math.min(input.value.length, cells.length - 1);
  cells.forEach((cell, index) => {
    cell.textContent = input.value.charAt(index);
    cell.classList.toggle('active', index === activeIndex);
  });
}

input.addEventListener('input', updateCells);
updateCells();
