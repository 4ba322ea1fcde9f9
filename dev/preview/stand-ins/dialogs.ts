import type { DialogAction, DialogRequest } from '../../../mobile/src/platform/device-services';
import { createElement } from './dom';

function createActionButton({ label, value, isDestructive }: DialogAction<string>): HTMLElement {
  return createElement('button', { value, className: isDestructive ? 'destructive' : '' }, label);
}

/** Shows an alert or, with `fields`, a form. Aborting `signal` removes it without resolving. */
export function showDialog<Value extends string>(
  request: DialogRequest<Value>,
  fields: HTMLElement[] = [],
  signal?: AbortSignal,
): Promise<Value | null> {
  const { title, message, cancelLabel = 'Cancel' } = request;
  const actions: DialogAction<Value>[] = request.actions;
  const form = createElement(
    'form',
    { method: 'dialog' },
    createElement('h2', {}, title),
    ...(message ? [createElement('p', {}, message)] : []),
    ...fields,
    ...actions.map(createActionButton),
    createElement('button', { formNoValidate: true }, cancelLabel),
  );
  const role = fields.length > 0 ? 'dialog' : 'alertdialog';
  const dialog = createElement('dialog', { className: 'system-dialog', role, ariaLabel: title });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  signal?.addEventListener('abort', () => dialog.remove());

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(actions.find(({ value }) => value === dialog.returnValue)?.value ?? null);
    });
  });
}
