import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ENTITIES, getDeclaration } from './entities/index.ts';
import { applyDefaults } from './record-defaults.ts';
import { SCHEMA_VERSION } from './schema-version.ts';
import RELEASED from './fixtures/released-schema.json';

const FIELDS = ENTITIES.flatMap((entity) => {
  const { fields, protectedFields } = getDeclaration(entity);
  return Object.entries({ ...fields.shape, ...protectedFields?.shape }).map(([name, schema]) => ({
    entity,
    name,
    schema,
  }));
});
const NEW_FIELDS = FIELDS.filter(
  ({ entity, name }) => !RELEASED.fieldNames[entity]?.includes(name),
);

describe('the entity declarations', () => {
  it('add no field to a released SCHEMA_VERSION', () => {
    expect(SCHEMA_VERSION).toBeGreaterThanOrEqual(RELEASED.version + Math.sign(NEW_FIELDS.length));
  });

  it('give a default to each field that a released entity has gained', () => {
    const requiredFields = NEW_FIELDS.filter(
      ({ entity, schema }) => entity in RELEASED.fieldNames && !(schema instanceof z.ZodDefault),
    );

    expect(requiredFields).toEqual([]);
  });

  it('give a fallback to each enum', () => {
    const enumsWithoutFallback = FIELDS.filter(
      ({ entity, name, schema }) =>
        z.toJSONSchema(schema, { io: 'input' }).enum &&
        !(name in (getDeclaration(entity).enumFallbacks ?? {})),
    );

    expect(enumsWithoutFallback).toEqual([]);
  });
});

describe('applyDefaults', () => {
  it('keeps the identity of a complete record', () => {
    const item = { text: 'Hat', category: '', checked: true };

    expect(applyDefaults('packingItem', item)).toBe(item);
  });
});
