import { job, type Job } from '../../platform/jobs/job';
import { fileClient } from './file';

declare module '../../platform/jobs/job' {
  interface JobPayloads {
    'clients.file': { providerId: string; clientId: string };
  }
}

export const clientsJobs: Job[] = [job('clients.file', fileClient)];
