import type { Endpoint } from '@tresse/contract/endpoint';
import type { ErrorCode } from '@tresse/contract/errors';
import { fieldProblems } from '@tresse/contract/field-problems';
import type { JsonSchema } from '@valibot/to-json-schema';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { invalidField, notFound, Refusal } from '../refusal';
import { jsonSchemaOf } from './json-schema';
import type { Upload } from './route';

const MAX_REPORTED_ISSUES = 100;

export const pathParametersOf = ({ path }: Endpoint): string[] =>
  Array.from(path.matchAll(/:(\w+)/g), ([, name]) => String(name));

/** A GET has no body, and an upload's body is its file. */
export const takesQuery = ({ method, upload }: Endpoint): boolean =>
  method === 'GET' || upload !== undefined;

/** Returns a function that gathers a request's path, and query or body, into one valid input. */
export function inputReader(endpoint: Endpoint): (request: FastifyRequest) => unknown {
  const schema = endpoint.input;
  if (!schema) return () => undefined;
  const fields = jsonSchemaOf(schema, 'input').properties ?? {};
  const inPath = pathParametersOf(endpoint);

  function fromUrl(texts: unknown): Record<string, unknown> {
    const values: Record<string, unknown> = {};
    for (const [name, text] of Object.entries(texts as Record<string, string | string[]>)) {
      const field = Object.hasOwn(fields, name) ? fields[name] : undefined;
      if (field !== undefined && text !== '') values[name] = coerce(field, text);
    }
    return values;
  }

  return (request) => {
    const sent = takesQuery(endpoint) ? fromUrl(request.query) : (request.body ?? {});
    if (typeof sent !== 'object' || Array.isArray(sent)) throw new Refusal('invalid');

    const result = v.safeParse(schema, { ...sent, ...fromUrl(request.params) }, PARSE_OPTIONS);
    if (result.success) return result.output;
    if (result.issues.some((issue) => inPath.includes(String(issue.path?.[0].key)))) {
      throw notFound();
    }
    const fields = fieldProblems(result.issues.slice(0, MAX_REPORTED_ISSUES));
    throw new Refusal('invalid', { fields });
  };
}

/** A pattern is then never run on a text that a length check before it has refused. */
const PARSE_OPTIONS = { abortPipeEarly: true };

/** Text that does not look like its field's type stays text, for validation to refuse. */
function coerce(field: JsonSchema | boolean, text: string | string[]): unknown {
  if (typeof field === 'boolean') return text;
  const types = [field.type ?? typeof (field.const ?? field.enum?.[0])].flat();

  if (types.includes('array')) {
    const [item = true] = [field.items].flat();
    return [text].flat().flatMap((list) => list.split(',').map((entry) => coerce(item, entry)));
  }
  if (Array.isArray(text)) return text;
  if (types.includes('boolean') && (text === 'true' || text === 'false')) return text === 'true';
  const isNumeric = types.includes('number') || types.includes('integer');
  return isNumeric && text.trim() !== '' && Number.isFinite(Number(text)) ? Number(text) : text;
}

export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: ErrorCode = 'too_large',
): Promise<Upload> {
  // The parser would wait for ever on a request that was abandoned before its turn came.
  if (request.raw.destroyed) throw new Refusal('invalid');
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, parts: 10 } });
    if (part?.fieldname === 'file') return { bytes: await part.toBuffer(), name: part.filename };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(tooLarge, { figures: { limit: maxBytes } });
    }
    // Anything else is a body that is not multipart, or was cut short: the file is missing.
  }
  throw invalidField('file', 'required');
}
