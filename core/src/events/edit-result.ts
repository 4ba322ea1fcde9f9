import type { InputError, Op } from '../schemas/index.ts';

export interface EditRefusal {
  status: 'refused';
  error: InputError;
}

/** `ops` is empty when the edit changes nothing. */
export type EditResult = { status: 'ok'; ops: Op[] } | EditRefusal;
