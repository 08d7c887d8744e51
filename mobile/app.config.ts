import type { ConfigContext } from 'expo/config';

/** `DESKFOLK_SERVER_URL` presets the server address in a company's own phone build. */
export default function extendConfig({ config }: ConfigContext) {
  return { ...config, extra: { serverUrl: process.env.DESKFOLK_SERVER_URL } };
}
