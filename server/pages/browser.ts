// Helpers for the scripts in the assets/ directories. This file runs in the browser.

export function getElement<E extends HTMLElement>(selector: string, parent: ParentNode = document): E {
  const element = parent.querySelector<E>(selector);
  if (!element) throw new Error(`No element matches the selector ${selector}`);
  return element;
}

type Outcome = 'sent' | 'offline' | 'rateLimited' | 'failed' | 'gone';
const OUTCOMES_BY_STATUS: Record<number, Outcome> = { 200: 'sent', 404: 'gone', 429: 'rateLimited' };

async function postForm(form: HTMLFormElement): Promise<Outcome> {
  const body = JSON.stringify(Object.fromEntries(new FormData(form)));
  try {
    const response = await fetch(form.action, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
    });
    return OUTCOMES_BY_STATUS[response.status] ?? 'failed';
  } catch {
    return 'offline';
  }
}

/** Submits `form` as JSON and shows the outcome in its FormStatus. A failure keeps the typed text. */
export function handleJsonForm(form: HTMLFormElement, onSent: () => void) {
  function showOutcome(outcome: Outcome | null) {
    for (const element of form.querySelectorAll<HTMLElement>('[data-outcome]')) {
      element.hidden = element.dataset.outcome !== outcome;
    }
  }

  form.addEventListener('input', () => showOutcome(null));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.hasAttribute('data-pending')) return;
    form.toggleAttribute('data-pending', true);
    showOutcome(null);
    const outcome = await postForm(form);
    form.toggleAttribute('data-pending', false);
    showOutcome(outcome);
    if (outcome === 'sent') onSent();
    // Access has ended, and the page says why once it is reloaded.
    if (outcome === 'gone') location.reload();
  });
}
