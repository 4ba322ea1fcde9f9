import { expect, it } from 'vitest';
import { commitOps } from '../../test/build-trip.ts';
import { ADD_COMMENT, buildCastleEdit, DELETE_CASTLE, STATE } from '../../test/merge-fixture.ts';
import { measureTripBytes } from '../index.ts';

it.each([
  ['a longer text', buildCastleEdit({ note: 'Pastéis de Belém' })],
  ['a new record', [ADD_COMMENT]],
  ['a deletion', [DELETE_CASTLE]],
])("derives a trip's size after %s from its previous size", (_name, ops) => {
  const { state } = commitOps(STATE, ops);
  const records = Object.values(state).flatMap((recordsById) => [...recordsById.values()]);

  expect(measureTripBytes(state, STATE)).toBe(
    Buffer.byteLength(records.map((record) => JSON.stringify(record)).join('')),
  );
});
