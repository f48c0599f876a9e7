import { getElement } from '@/server/pages/browser';

const input = getElement<HTMLInputElement>('.pin input');
const cells = [...document.querySelectorAll('.pin span')];

function updateCells() {
  // A pasted PIN can carry spaces or the words around it.
  input.value = input.value.normalize('NFKC').replace(/\D/g, '').slice(0, cells.length);
  const activeIndex = Math.min(input.value.length, cells.length - 1);
  cells.forEach((cell, index) => {
    cell.textContent = input.value.charAt(index);
    cell.classList.toggle('active', index === activeIndex);
  });
}

input.addEventListener('input', updateCells);
updateCells();
