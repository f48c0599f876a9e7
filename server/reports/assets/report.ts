import { getElement, handleJsonForm } from '@/server/pages/browser';

const dialog = getElement<HTMLDialogElement>('#report-dialog');
const closeButton = getElement('#report-close');

getElement('#report-open').addEventListener('click', () => dialog.showModal());
closeButton.addEventListener('click', () => dialog.close());
handleJsonForm(getElement('form', dialog), () => {
  getElement('#report-fields').hidden = true;
  closeButton.focus();
});
