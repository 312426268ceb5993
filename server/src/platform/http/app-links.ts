import linkedPaths from '@tresse/contract/linked-paths.json';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config';

/** The two files by which iOS and Android learn that this site's links may open the phone app. */
export function serveAppLinks(app: FastifyInstance, { phoneApp }: Settings): void {
  const { id, appleTeamId, androidFingerprints } = phoneApp;
  // Anything else here is asked for by a program, which would take the web app for an answer.
  app.get('/.well-known/*', (_request, reply) => reply.callNotFound());

  if (appleTeamId) {
    const components = linkedPaths.map((prefix) => ({ '/': `${prefix}*` }));
    const association = {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] },
    };
    app.get('/.well-known/apple-app-site-association', () => association);
  }
  if (androidFingerprints.length > 0) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: id,
        sha256_cert_fingerprints: androidFingerprints,
      },
    };
    app.get('/.well-known/assetlinks.json', () => [statement]);
  }
}
