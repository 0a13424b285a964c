import { appLinkRoutes } from '@diario/core/api/app-links';
import { buildInvitePath } from '@diario/core/rules/invite-codes';
import type { Router } from '../../http/router';
import type { Settings } from '../../settings';

function buildAppleAssociation({ APPLE_TEAM_ID, APPLICATION_ID }: Settings) {
  if (!APPLE_TEAM_ID) return { applinks: { details: [] } };
  const appIDs = [`${APPLE_TEAM_ID}.${APPLICATION_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': buildInvitePath('*') }] }] } };
}

function buildAndroidAssetLinks({ ANDROID_CERT_FINGERPRINTS, APPLICATION_ID }: Settings) {
  if (ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export function registerAppLinkRoutes(router: Router): void {
  router.addPublicRoute(appLinkRoutes.getAppleAssociation, (_input, { settings }) =>
    Promise.resolve(buildAppleAssociation(settings)),
  );
  router.addPublicRoute(appLinkRoutes.getAndroidAssetLinks, (_input, { settings }) =>
    Promise.resolve(buildAndroidAssetLinks(settings)),
  );
}
