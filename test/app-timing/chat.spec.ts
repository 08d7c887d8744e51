import { median } from 'es-toolkit';
import { test } from '../e2e/support/fixtures';

const CPU_SLOWDOWN = 4;
const ROUND_COUNT = 5;
const MESSAGE_COUNTS = [50, 10_000];

async function createFilledChat(server, user, title, messageCount) {
  const { id } = await user.callRoute('createChat', { body: { title } });
  await server.getApp().database.pool.query(
    `with inserted as (
       insert into messages (portal_id, id, chat_id, seq, change_seq, author_id, author_kind, text, created_at)
       select $1, 'msg_' || $2 || seq, $2, seq, seq, $3, 'user', 'Note ' || seq, now()
       from generate_series(1, $4::int) as seq)
     update chats set last_seq = $4, last_change_seq = $4 where id = $2`,
    [user.portalId, id, user.id, messageCount],
  );
}

/** Runs in the browser: the milliseconds from a press on `row` to the frame that shows `text`. */
async function measureOpening(row, text) {
  const startTime = performance.now();
  row.click();
  const hasText = () =>
    [...document.querySelectorAll('button')].some((button) => button.textContent === text);
  while (!hasText()) await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return performance.now() - startTime;
}

test('a short and a long chat open on their last message', async ({ app, page, server, mira }) => {
  const cases = Array.from({ length: ROUND_COUNT }).flatMap((_, round) =>
    MESSAGE_COUNTS.map((messageCount) => ({
      title: `Chat ${round}-${messageCount}`,
      messageCount,
    })),
  );
  for (const { title, messageCount } of cases) {
    await createFilledChat(server, mira, title, messageCount);
  }
  await app.openAs(mira, '/chats');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

  const durationsMs = new Map(MESSAGE_COUNTS.map((messageCount) => [messageCount, []]));
  for (const { title, messageCount } of cases) {
    durationsMs
      .get(messageCount)
      .push(await app.getRow(title).evaluate(measureOpening, `Note ${messageCount}`));
    await app.expectText(`Note ${messageCount}`);
    await app.pressButton('Back');
  }
  for (const [messageCount, values] of durationsMs) {
    console.log(
      `Opening a chat of ${messageCount} messages: median ${Math.round(median(values))} ms`,
    );
  }
});
