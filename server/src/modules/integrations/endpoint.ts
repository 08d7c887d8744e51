import { z } from 'zod';
import type { AppContext } from '../../lib/context';
import { IntegrationError } from './errors';

const endpointSchema = z.object({ url: z.string(), token: z.string().optional() });
export type Endpoint = z.infer<typeof endpointSchema>;

export function decryptStoredValue(app: AppContext, ciphertext: string): Promise<unknown> {
  return app.secrets.decryptJson(ciphertext).catch(() => {
    throw new IntegrationError('credentials_unreadable');
  });
}

export async function decryptEndpoint(
  app: AppContext,
  encryptedEndpoint: string,
): Promise<Endpoint> {
  return endpointSchema.parse(await decryptStoredValue(app, encryptedEndpoint));
}

export function buildAuthHeaders({ token }: Endpoint): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
