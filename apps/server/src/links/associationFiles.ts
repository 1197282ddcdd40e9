import { getJoinPath } from '@card-table/protocol';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.cardtable.mobile';

export function createAppleAssociation(appleTeamId: string): object {
  const detail = { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': getJoinPath('*') }] };
  return { applinks: { details: [detail] } };
}

export function createAndroidAssociation(fingerprints: string[]): object[] {
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: fingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
