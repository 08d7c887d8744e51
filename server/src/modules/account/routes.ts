import type { accountRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { deleteAccount } from './deletion';
import { getAccount, getSettings, renameAccount, updateSettings } from './service';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getAccount: (account, _request, http) => getAccount(account, http.req.header('x-portal-id')),
  async updateAccount(account, { body }, http) {
    await renameAccount(account, body.displayName);
    return getAccount(account, http.req.header('x-portal-id'));
  },
  deleteAccount,
  getSettings,
  updateSettings: (account, { body }) => updateSettings(account, body),
};
