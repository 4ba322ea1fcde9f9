import type { z } from 'zod';

export type OpType = 'create' | 'update' | 'delete';

export interface ParentDeclaration<FieldName = string> {
  entity: 'event';
  /** Holds the parent's id. An update can change it only if it is nullable. */
  idField: FieldName;
  /**
   * A parent has at most one live `part`, and a write to that part also revises the parent. It can
   * have any number of `child` records.
   */
  relation: 'part' | 'child';
}

/** Everything that merging, authorization, storage and notices need to know about an entity. */
export interface EntityDeclaration<
  FieldsSchema extends z.ZodObject = z.ZodObject,
  ProtectedSchema extends z.ZodObject = z.ZodObject,
  Values = z.output<FieldsSchema> & z.output<ProtectedSchema>,
> {
  /** The fields that an op may write. Parsing an op drops every other field. */
  fields: FieldsSchema;
  /** The fields that no op may write. A new record takes their defaults. */
  protectedFields?: ProtectedSchema;
  /** The protected field that takes the id of the user who creates the record. */
  creatorField?: keyof Values & string;
  /** Per enum field, what a value from a newer schema version is read as. */
  enumFallbacks?: Partial<Values>;
  /** What erasure writes to the required fields that hold content. Other fields take their defaults. */
  erasedValues?: Partial<Values>;
  /** A record is hidden while its parent is deleted, and returns with it. */
  parent?: ParentDeclaration<keyof Values & string>;
  /** Groups of fields that are written together, and win or lose a merge together. */
  mergeUnits?: readonly (readonly (keyof Values & string)[])[];
  /** Within a merge unit, an edit that changes one of these wins over a later one that does not. */
  priorityFields?: readonly (keyof Values & string)[];
  /** Fields that code computes. They merge as usual, but their loss alone is not reported. */
  derivedFields?: readonly (keyof Values & string)[];
  /** Only a record's `authorId` ever reads it. */
  isPrivate?: boolean;
  /**
   * Makes a record private to its `authorId` until this has held once, which its protected field
   * `wasShared` records. Without it, every member reads every record.
   */
  isShared?(record: Values): boolean;
  /** Whether an editor may apply an op to a stored record. Without it, every editor may. */
  canWrite?(record: Values, userId: string, opType: OpType): boolean;
  /** The flag with which users remove a record that other records may still refer to. */
  softDeletion?: { field: keyof Values & string; value: boolean };
  /** Whether Recently deleted offers the deleted record. Without it, it does. */
  isRestorable?(record: Values): boolean;
  /** Returns the text by which notices name the record; '' if it has none. */
  getName?(record: Values): string;
}

/** Infers the types that the declaration's callbacks and field names are checked against. */
export function declareEntity<
  FieldsSchema extends z.ZodObject,
  ProtectedSchema extends z.ZodObject = FieldsSchema,
>(
  declaration: EntityDeclaration<FieldsSchema, ProtectedSchema>,
): EntityDeclaration<FieldsSchema, ProtectedSchema> {
  return declaration;
}
