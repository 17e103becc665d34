import type { ConfigContext, ExpoConfig } from 'expo/config';

function parseApiUrl(value = ''): string {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (url?.protocol !== 'https:') {
    throw new Error(
      `BAARI_API_URL must be an https URL such as https://baari.example.com, got "${value}"`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, apiUrl: parseApiUrl(process.env.BAARI_API_URL) } };
}
