import { z } from 'zod';
import { ENTITIES, getDeclaration, type Entity } from './entities/index.ts';
import type { FieldValues } from './records.ts';

interface FieldRule {
  name: string;
  isValid: (value: unknown) => boolean;
  replacement: unknown;
}

function listFieldRules(entity: Entity): FieldRule[] {
  const { fields, protectedFields, enumFallbacks = {} } = getDeclaration(entity);
  const schemas = Object.entries<z.ZodType>({ ...fields.shape, ...protectedFields?.shape });
  return schemas.flatMap(([name, schema]) => {
    const rules: FieldRule[] = [];
    if (schema instanceof z.ZodDefault) {
      const replacement = schema.parse(undefined);
      rules.push({ name, isValid: (value) => value !== undefined, replacement });
    }
    if (name in enumFallbacks) {
      const replacement = enumFallbacks[name];
      rules.push({ name, isValid: (value) => schema.validate(value), replacement });
    }
    return rules;
  });
}

const RULES_BY_ENTITY = new Map(ENTITIES.map((entity) => [entity, listFieldRules(entity)]));

/**
 * Reads values that another schema version wrote: a missing field takes its default, and an unknown
 * enum value its fallback. Returns `record` itself if nothing needs replacing.
 */
export function applyDefaults<Values extends FieldValues>(entity: Entity, record: Values): Values {
  let result: FieldValues = record;
  for (const { name, isValid, replacement } of RULES_BY_ENTITY.get(entity) ?? []) {
    if (!isValid(result[name])) {
      result = { ...result, [name]: replacement };
    }
  }
  return result as Values;
}
