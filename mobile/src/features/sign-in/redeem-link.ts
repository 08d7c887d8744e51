import { describeDevice, FIXED_SERVER_URL } from '@/lib/auth/device';
import { beginSession } from '@/lib/auth/session-lifecycle';
import { callRoute, SIGN_IN_LINK_PATH } from '@deskfolk/contract';
import { openURL } from 'expo-linking';
import { confirmServer, type SignInLink } from './server-address';

export async function redeemSignInLink({ serverUrl, code }: SignInLink): Promise<void> {
  if (!(await confirmServer(serverUrl))) return;
  // The web app works only with its own server, so the other server's web app takes over.
  if (FIXED_SERVER_URL && serverUrl !== FIXED_SERVER_URL) {
    await openURL(`${serverUrl}${SIGN_IN_LINK_PATH}#${code}`);
    return;
  }
  await beginSession(
    serverUrl,
    await callRoute('redeemQrCode', { body: { ...describeDevice(), code } }, { serverUrl }),
  );
}
