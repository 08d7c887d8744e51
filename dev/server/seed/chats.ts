import { messageSendSchema } from '@deskfolk/contract';
import { requireFound } from '@deskfolk/server/lib/errors';
import type { Actor } from '@deskfolk/server/modules/access/actor';
import { listChats } from '@deskfolk/server/modules/chats/queries';
import { createChat, openDirectChat } from '@deskfolk/server/modules/chats/service';
import { sendMessage } from '@deskfolk/server/modules/messages/sending';
import { markNotificationsRead } from '@deskfolk/server/modules/notifications/service';
import { randomUUID } from 'node:crypto';
import type { AcmePortal, PersonKey } from './people';
import type { ProjectIds } from './projects';

type MessageSeed = [author: PersonKey, sentAt: string, text: string];

export function sendText(actor: Actor, chatId: string, text: string) {
  return sendMessage(actor, messageSendSchema.parse({ chatId, text, clientId: randomUUID() }));
}

/** Each member has read up to their own last message. The later ones are unread. */
async function seedMessages({ runAs }: AcmePortal, chatId: string, messages: MessageSeed[]) {
  for (const [author, sentAt, text] of messages) {
    await runAs(author, sentAt, async (actor) => {
      await markNotificationsRead(actor, chatId);
      await sendText(actor, chatId, text);
    });
  }
}

async function seedGeneralChat(portal: AcmePortal): Promise<void> {
  const { getInstant } = portal.timeline;
  const { items } = await portal.runAs('mira', getInstant(-6, '09:00'), (actor) =>
    listChats(actor, { search: 'General' }),
  );
  await seedMessages(portal, requireFound(items, 'The General chat').id, [
    ['priya', getInstant(-6, '16:20'), 'We signed our fortieth dealer today. Cake in the kitchen!'],
    ['sam', getInstant(-6, '16:24'), 'Great news. Save a slice for the remote staff'],
    ['jonas', getInstant(-4, '09:05'), 'Lena joins us today as our designer.'],
    ['lena', getInstant(-4, '09:18'), 'Hello everyone! I start on the product pages.'],
    ['mira', getInstant(-4, '09:21'), 'So glad you are here, Lena.'],
    ['tomas', getInstant(-4, '09:40'), 'Welcome aboard, Lena'],
  ]);
}

async function seedLaunchChat(portal: AcmePortal, projectId: string): Promise<void> {
  const { getInstant, getInstantMinutesAgo } = portal.timeline;
  const { jonas, priya, tomas, lena } = portal.userIds;
  const chat = await portal.runAs('mira', getInstant(-3, '09:00'), (actor) =>
    createChat(actor, {
      title: 'Spring launch',
      projectId,
      memberIds: [jonas, priya, tomas, lena],
    }),
  );
  await seedMessages(portal, chat.id, [
    ['mira', getInstant(-3, '09:02'), 'Under four weeks to go. What worries you most?'],
    ['jonas', getInstant(-3, '09:10'), 'Print. They need five working days once prices are final.'],
    ['tomas', getInstant(-3, '09:26'), 'Stock is fine. The first 120 desks are in the depot.'],
    ['priya', getInstant(-1, '14:05'), 'Dealers in Spain and Italy are asking for the range too.'],
    ['mira', getInstant(-1, '15:42'), 'Then we ship to all of Europe first. Decision updated.'],
    ['priya', getInstantMinutesAgo(48), 'I will call the dealers tomorrow.'],
    ['lena', getInstantMinutesAgo(31), 'I can design the window poster by Friday.'],
    ['jonas', getInstantMinutesAgo(12), 'Proofs are back from the printer'],
  ]);
}

async function seedDirectChat(portal: AcmePortal): Promise<void> {
  const { getInstant, getInstantMinutesAgo } = portal.timeline;
  const chat = await portal.runAs('priya', getInstant(-2, '13:00'), (actor) =>
    openDirectChat(actor, portal.userIds.mira),
  );
  await seedMessages(portal, chat.id, [
    ['priya', getInstant(-2, '13:02'), 'Our biggest dealer wants 5% off the first order. Okay?'],
    ['mira', getInstant(-2, '13:15'), 'Yes, if they take twenty desks or more.'],
    ['priya', getInstant(-1, '10:30'), 'They took thirty!'],
    ['priya', getInstantMinutesAgo(110), 'Does the time for the walk-through still suit you?'],
    ['mira', getInstantMinutesAgo(95), 'That works for me'],
  ]);
}

export async function seedChats(portal: AcmePortal, projectIds: ProjectIds): Promise<void> {
  await seedGeneralChat(portal);
  await seedLaunchChat(portal, projectIds.launch);
  await seedDirectChat(portal);
}
