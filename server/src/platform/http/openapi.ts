import { API_PREFIX, type Endpoint, type EndpointTable } from '@tresse/contract/endpoint';
import { ErrorBody } from '@tresse/contract/errors';
import type * as v from 'valibot';

import { SESSION_COOKIE } from './credentials';
import { pathParametersOf, takesQuery } from './input';
import { jsonSchemaOf } from './json-schema';

const SIGNED_IN = [{ bearer: [] }, { cookie: [] }];

const FILE_FORM = {
  type: 'object',
  properties: { file: { type: 'string', contentMediaType: 'application/octet-stream' } },
  required: ['file'],
};

export function openApiDocument(endpoints: EndpointTable): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = {
      operationId: name,
      summary: endpoint.summary,
      description: `Access: ${endpoint.access}.`,
      security: endpoint.access === 'anyone' ? [{}, ...SIGNED_IN] : SIGNED_IN,
      ...requestOf(endpoint),
      responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Error' } },
    };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Tresse', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      responses: { Error: jsonResponse('A refusal or a failure', ErrorBody) },
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer' },
        cookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
      },
    },
  };
}

function requestOf(endpoint: Endpoint): object {
  const input = endpoint.input ? jsonSchemaOf(endpoint.input, 'input', 'draft-2020-12') : {};
  const { properties = {}, required = [] } = input;
  const inPath = pathParametersOf(endpoint);
  const others = Object.entries(properties).filter(([name]) => !inPath.includes(name));

  const parameters = [
    ...inPath.map((name) => ({ name, in: 'path', required: true, schema: properties[name] ?? {} })),
    ...(takesQuery(endpoint) ? others : []).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
  const withBody = (type: string, schema: object) => ({
    parameters,
    requestBody: { required: true, content: { [type]: { schema } } },
  });

  if (endpoint.upload) return withBody('multipart/form-data', FILE_FORM);
  const hasAlternatives = input.oneOf ?? input.anyOf ?? input.allOf;
  if (takesQuery(endpoint) || (others.length === 0 && !hasAlternatives)) return { parameters };
  return withBody('application/json', {
    ...input,
    properties: Object.fromEntries(others),
    required: required.filter((name) => !inPath.includes(name)),
  });
}

function successOf({ output, download }: Endpoint): object {
  if (download) return { 200: { description: 'The file', content: { [download]: {} } } };
  return output ? { 200: jsonResponse('The answer', output) } : { 204: { description: 'Done' } };
}

const jsonResponse = (description: string, schema: v.GenericSchema): object => ({
  description,
  content: { 'application/json': { schema: jsonSchemaOf(schema, 'output', 'draft-2020-12') } },
});
