const PLACEHOLDER_SERVER_URL = 'https://cardtable.example';

function assertReleaseSettings(serverUrl, environment) {
  if (serverUrl.protocol !== 'https:' || serverUrl.origin === PLACEHOLDER_SERVER_URL) {
    throw new Error(
      `A release build needs the server's https URL in EXPO_PUBLIC_SERVER_URL, not ${serverUrl.origin}`,
    );
  }
  if (!environment.EAS_PROJECT_ID) throw new Error('A release build needs EAS_PROJECT_ID');
  if (environment.EAS_BUILD_PLATFORM === 'android' && !environment.GOOGLE_SERVICES_JSON) {
    throw new Error('An Android release build needs GOOGLE_SERVICES_JSON');
  }
}

/**
 * Throws on an EAS build machine if a setting is missing. It cannot throw earlier, because EAS CLI
 * reads the project id from the config before it fetches the project's variables.
 */
function readBuildSettings(environment) {
  const serverUrl = new URL(environment.EXPO_PUBLIC_SERVER_URL || PLACEHOLDER_SERVER_URL);
  if (environment.EAS_BUILD === 'true') assertReleaseSettings(serverUrl, environment);
  return {
    serverUrl: serverUrl.origin,
    // Invitation links point at the server, which also serves the domain association files.
    linkHost: serverUrl.hostname,
    projectId: environment.EAS_PROJECT_ID,
    // Firebase's configuration, which push needs on Android.
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
  };
}

module.exports = { readBuildSettings };
