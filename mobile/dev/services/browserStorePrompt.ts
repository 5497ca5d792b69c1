import { STORE_PROMPT, type PurchaseOutcome } from './fakeBilling';

function createElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

export function promptOutcomeInBrowser(): Promise<PurchaseOutcome> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'test-store',
    ariaLabel: STORE_PROMPT.title,
  });
  const buttons = STORE_PROMPT.choices.map(({ outcome, label }) =>
    Object.assign(createElement('button', label), { onclick: () => dialog.close(outcome) }),
  );
  dialog.append(
    createElement('h2', STORE_PROMPT.title),
    createElement('p', STORE_PROMPT.message),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      // Escape closes the dialog with an empty value.
      resolve((dialog.returnValue || 'cancelled') as PurchaseOutcome);
    };
  });
}
