import { outingPath, postPath } from '@nature-guide/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';
import { UNLISTED } from './unlisted';

/** The two files by which iOS and Android learn that shared links may open the app. */
export function addAppLinks(app: FastifyInstance, { appleAppId, androidApp }: Settings): void {
  const components = [postPath('*'), outingPath('*')].map((path) => ({ '/': path }));
  app.get('/.well-known/apple-app-site-association', UNLISTED, () => ({
    applinks: { details: appleAppId ? [{ appIDs: [appleAppId], components }] : [] },
  }));

  app.get('/.well-known/assetlinks.json', UNLISTED, () =>
    androidApp
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: androidApp.packageName,
              sha256_cert_fingerprints: androidApp.fingerprints,
            },
          },
        ]
      : [],
  );
}
