import type { DialogRequest, DialogService } from '../../src/platform/device-services';

export interface FakeDialogs extends DialogService {
  /** Every dialog shown so far, oldest first. */
  requests: DialogRequest<string>[];
  /** Presses a button of the open dialog or, if none is open, of the next one. */
  pressButton(label: string): void;
}

export function createFakeDialogs(): FakeDialogs {
  const requests: DialogRequest<string>[] = [];
  const queuedLabels: string[] = [];
  const openDialogResolvers: ((label: string) => void)[] = [];

  return {
    requests,
    pressButton(label) {
      const resolveDialog = openDialogResolvers.pop();
      if (resolveDialog) {
        resolveDialog(label);
      } else {
        queuedLabels.push(label);
      }
    },
    async showDialog(request) {
      requests.push(request);
      const label =
        queuedLabels.shift() ??
        (await new Promise<string>((resolve) => openDialogResolvers.push(resolve)));
      const action = [...request.actions].find((candidate) => candidate.label === label);
      if (!action && label !== (request.cancelLabel ?? 'Cancel')) {
        throw new Error(`Dialog "${request.title}" has no button labelled "${label}"`);
      }
      return action?.value ?? null;
    },
  };
}
