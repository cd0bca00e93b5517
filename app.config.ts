import type { ConfigContext, ExpoConfig } from 'expo/config';

const SHARE_PATH_PREFIXES = ['/o/', '/p/'];

/** Returns the host of `apiUrl`, or null unless it is https, which verified app links require. */
function getAppLinkHost(apiUrl: string | undefined): string | null {
  return apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : null;
}

/** Extends app.json so that share links on the server's host open in the app. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const host = getAppLinkHost(process.env.EXPO_PUBLIC_API_URL);
  if (!host) {
    return config;
  }
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: SHARE_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
  };
}
