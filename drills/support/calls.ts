import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@tresse/contract/durations';
import type { Endpoint } from '@tresse/contract/endpoint';
import { endpoints } from '@tresse/contract/endpoints';
import type { JsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

import { pathParametersOf } from '../../server/src/platform/http/input';
import { jsonSchemaOf } from '../../server/src/platform/http/json-schema';
import type { Person } from '../../server/test/people';
import { DISRUPTIVE, EXAMPLES, FINAL, IDS, type Name } from './declarations';
import { quarterAt } from './deployment';
import { inParis, type World } from './world';

const DECLARATIONS = 'drills/support/declarations.ts';

export type Values = Record<string, unknown>;

/** An endpoint of the contract, and how to call it. */
export class Call {
  readonly endpoint: Endpoint;
  readonly schema: JsonSchema;

  constructor(readonly name: Name) {
    this.endpoint = endpoints[name];
    this.schema = this.endpoint.input ? jsonSchemaOf(this.endpoint.input, 'input') : {};
  }

  /** Those of the world's people whom its `access` lets in. */
  callersIn({ people: { client, stylist, curator } }: World): Person[] {
    const only: Partial<Record<Endpoint['access'], Person[]>> = {
      client: [client],
      provider: [stylist],
      curator: [curator],
    };
    return only[this.endpoint.access] ?? [client, stylist];
  }

  /** A valid input. With `text`, every field of free text holds it, optional ones too. */
  example(world: World, text?: string): Values {
    const values = valueOf(this.schema, '', world, text) as Values;
    for (const { field, ids, isMadeByCaller } of this.idFields(world)) {
      if (field in values && !isMadeByCaller) values[field] = this.shaped(field, ids[0]);
    }
    const example = { ...values, ...EXAMPLES[this.name]?.(world) };
    const { issues } = v.safeParse(this.endpoint.input ?? v.any(), example);
    if (issues) {
      const fields = issues.map((issue) => v.getDotPath(issue)).join(', ');
      throw new Error(
        `${this.name} refuses the ${fields} made for it. Add it to EXAMPLES in ${DECLARATIONS}.`,
      );
    }
    return example;
  }

  /** One change of input for each thing of this world that each of its ids could name. */
  targetsIn(world: World, { ownIds = true } = {}): { id: string; field: string; change: Values }[] {
    return this.idFields(world)
      .filter(({ isMadeByCaller }) => ownIds || !isMadeByCaller)
      .flatMap(({ field, ids }) =>
        ids.map((id) => ({ id, field, change: { [field]: this.shaped(field, id) } })),
      );
  }

  shaped(field: string, id: string | undefined): unknown {
    return fieldsOf(this.schema)[field]?.items ? [id] : id;
  }

  private idFields({ shown, kept }: World) {
    const { path } = this.endpoint;
    const inPath = pathParametersOf(this.endpoint);
    return Object.entries(fieldsOf(this.schema)).flatMap(([field, schema]) => {
      const isInPath = inPath.includes(field);
      const isId =
        (itemOf(schema) ?? schema).format === 'uuid' ||
        (isInPath && !schema.enum && !('const' in schema));
      if (!isId) return [];

      const place = isInPath ? path.slice(0, path.indexOf(`:${field}`) + field.length + 1) : field;
      const things = IDS[`${this.name}.${field}`] ?? IDS[place];
      if (!things) {
        throw new Error(
          `The drills do not know what the ${field} of ${this.name} names. Add '${isInPath ? place : `${this.name}.${field}`}' ` +
            `to IDS in ${DECLARATIONS}, and if it is a new kind of thing, make one in world.ts.`,
        );
      }
      const ids = things.flatMap((thing) => ({ ...shown, ...kept })[thing]);
      return [{ field, ids, isMadeByCaller: ['id', 'chosenId'].includes(field) && !isInPath }];
    });
  }
}

const lateness = (name: Name): number => [...DISRUPTIVE, ...FINAL].indexOf(name);

/** Every endpoint of the contract. */
export const CALLS: Call[] = (Object.keys(endpoints) as Name[])
  .sort((one, other) => lateness(one) - lateness(other))
  .map((name) => new Call(name));

export const fieldsOf = (schema: JsonSchema): Record<string, JsonSchema> =>
  (schema.properties ?? {}) as Record<string, JsonSchema>;

export const itemOf = (schema: JsonSchema): JsonSchema | undefined =>
  schema.items as JsonSchema | undefined;

export const typeOf = (schema: JsonSchema): string | undefined => [schema.type].flat()[0];

/** Whether people can type what they like somewhere in it. */
export function holdsText(schema: JsonSchema): boolean {
  const parts = [...Object.values(fieldsOf(schema)), itemOf(schema) ?? []].flat();
  const isFixed = schema.enum ?? schema.const ?? schema.format ?? schema.pattern;
  return (typeOf(schema) === 'string' && !isFixed) || parts.some(holdsText);
}

let instants = 0;

/** The plainest value that a schema allows. */
export function valueOf(schema: JsonSchema, field: string, world: World, text?: string): unknown {
  const now = world.site.now();
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'email') return `${randomUUID()}@example.com`;
  if (schema.format === 'date-time')
    return quarterAt(now + 10 * DAY + (instants++ % 750) * 1.5 * HOUR);
  if (schema.format === 'date') {
    return new Date(now + (field === 'from' ? -2 : 20) * DAY).toISOString().slice(0, 10);
  }

  const item = itemOf(schema);
  if (item) return [valueOf(item, field, world, text)];
  switch (typeOf(schema)) {
    case 'boolean':
      return true;
    case 'integer':
      return Math.max(schema.minimum ?? 1, schema.multipleOf ?? 1);
    case 'number':
      return { lat: 48.86, lng: 2.35 }[field] ?? schema.maximum;
    case 'string':
      return field === 'addressText' ? inParis(text ?? 'des Rosiers') : (text ?? 'Some text');
    default: {
      const wanted = Object.entries(fieldsOf(schema)).filter(
        ([name, part]) =>
          schema.required?.includes(name) || (text && name !== 'cursor' && holdsText(part)),
      );
      return Object.fromEntries(
        wanted.map(([name, part]) => [name, valueOf(part, name, world, text)]),
      );
    }
  }
}
