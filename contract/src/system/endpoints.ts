import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { PublicConfig } from './schemas';

const Healthy = v.object({ status: v.literal('ok') });

export const systemEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Readiness: the server has started and its database answers',
    access: 'anyone',
    output: Healthy,
  },
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Liveness: the process answers, whatever the state of its database',
    access: 'anyone',
    output: Healthy,
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'anyone',
    download: 'application/json',
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'The flags and settings that the app needs',
    access: 'anyone',
    output: PublicConfig,
    reads: ['flags'],
  },
} as const satisfies EndpointTable;
