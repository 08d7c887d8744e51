import { LIMITS, MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import fc from 'fast-check';
import { resetDevice } from '../support/device';
import { disconnectNetwork, restoreNetwork } from '../support/fake-socket';
import { enqueueMessage, launchApp, launchSignedIn } from '../support/headless-app';
import { injectFaults, LATENCY_MS, resetServer } from '../support/memory-server';
import { SCOPE } from '../support/records';
import { listChatMessages } from '../support/server-database';

const STEPS = {
  async sendMessage(scenario) {
    scenario.sentTexts.push(`Message ${scenario.sentTexts.length}`);
    await enqueueMessage(scenario.app, scenario.sentTexts.at(-1));
  },
  async restartApp(scenario) {
    scenario.app = await launchApp();
    scenario.app.openSocket(SCOPE);
    void scenario.app.drainOutbox();
  },
  restartServer() {
    disconnectNetwork();
    restoreNetwork();
  },
  loseAcknowledgement: () => injectFaults('message:send', 'lost_response'),
  failOnServer: () => injectFaults('message:send', 'internal_error'),
  disconnectNetwork,
  restoreNetwork,
};

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constant('sendMessage'), fc.constantFrom(...Object.keys(STEPS))),
  delayMs: fc.constantFrom(0, LATENCY_MS, SECOND_MS, LIMITS.requestTimeoutMs),
});

test('drops, lost acknowledgements and restarts never lose, double or reorder a message', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      resetDevice();
      resetServer();
      const scenario = { app: await launchSignedIn(), sentTexts: [] };
      scenario.app.openSocket(SCOPE);
      for (const { name, delayMs } of steps) {
        await STEPS[name](scenario);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      restoreNetwork();
      await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

      expect(listChatMessages().map(({ text }) => text)).toEqual(scenario.sentTexts);
      expect(scenario.app.useOutbox.getState().items).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
