import {
  emailSchema,
  LIMITS,
  MINUTE_MS,
  portalCodeSchema,
  portalFieldsSchema,
} from '@deskfolk/contract';
import { z } from 'zod';
import type { AppContext } from '../lib/context';
import { runInTransaction } from '../lib/database/transaction';
import { parseOperatorInput } from '../lib/errors';
import { findUserId } from '../modules/account/service';
import { createQrCode } from '../modules/auth/qr-codes';
import { createPortal, grantAdminRole } from '../modules/portals/provisioning';
import { checkServices } from './check';

export const USAGE = `Usage: npm run admin -- COMMAND

  create-portal --name NAME --code CODE --admin EMAIL   Create a portal and its first admin
  make-admin --code CODE --email EMAIL                  Make someone an admin of a portal
  sign-in-link --email EMAIL                            Print a one-time sign-in link
  check                                                 Test the database, mail and model`;

type Command = (app: AppContext, options: unknown) => Promise<string>;

function parseOptions<Schema extends z.ZodType>(schema: Schema, options: unknown) {
  return parseOperatorInput(schema, options, '--');
}

const runCreatePortal: Command = async (app, options) => {
  const { name, code, admin } = parseOptions(
    portalFieldsSchema.extend({ admin: emailSchema }),
    options,
  );
  await runInTransaction(app, (tx) => createPortal(tx, { name, code, adminEmail: admin }));
  return `Created ${name} with code ${code}. ${admin} can now sign in at ${app.settings.PUBLIC_URL}`;
};

const runMakeAdmin: Command = async (app, options) => {
  const { code, email } = parseOptions(
    z.object({ code: portalCodeSchema, email: emailSchema }),
    options,
  );
  await runInTransaction(app, (tx) => grantAdminRole(tx, code, email));
  return `${email} is now an admin of ${code}.`;
};

const runSignInLink: Command = async (app, options) => {
  const { email } = parseOptions(z.object({ email: emailSchema }), options);
  const { url } = await runInTransaction(app, async (tx) =>
    createQrCode(tx, await findUserId(tx, email), null),
  );
  return `This link signs ${email} in once, within ${LIMITS.signInLinkTtlMs / MINUTE_MS} minutes:\n${url}`;
};

export const COMMANDS = new Map<string, Command>([
  ['create-portal', runCreatePortal],
  ['make-admin', runMakeAdmin],
  ['sign-in-link', runSignInLink],
  ['check', checkServices],
]);
