import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

/** What JSON Schema can say of a schema, before (`input`) or after (`output`) its transformations. */
export function jsonSchemaOf(
  schema: v.GenericSchema,
  typeMode: 'input' | 'output',
  target: 'draft-07' | 'draft-2020-12' = 'draft-07',
): JsonSchema {
  const converted = toJsonSchema(schema, {
    typeMode,
    target,
    errorMode: 'ignore',
    overrideSchema: ({ jsonSchema }) => nullableAsTypeList(jsonSchema),
  });
  delete converted.$schema;
  return converted;
}

/** The serialiser picks from an `anyOf` by validating the value, and from a list by `typeof`. */
function nullableAsTypeList({ anyOf, ...rest }: JsonSchema): JsonSchema | undefined {
  const [value, empty] = anyOf ?? [];
  if (anyOf?.length !== 2 || typeof value !== 'object' || typeof empty !== 'object') return;
  if (empty.type !== 'null' || typeof value.type !== 'string' || 'const' in value) return;
  return {
    ...value,
    ...rest,
    type: [value.type, 'null'],
    ...(value.enum && { enum: [...value.enum, null] }),
  };
}
