import { expect, it } from 'vitest';
import { z } from 'zod';
import { createSparseObjectSchema } from './sparse-object.ts';

it('reports one issue for a list with many invalid items', () => {
  const schema = createSparseObjectSchema({ names: z.array(z.string()) });

  expect(schema.safeParse({ names: [1, 2, 3] }).error.issues).toMatchObject([{ path: ['names'] }]);
});
