/** Replaces the browser's speech recognition, which needs a hosted service. Call it before the page loads. */
export async function installFakeSpeech(page) {
  await page.addInitScript(() => {
    class FakeSpeechRecognition extends EventTarget {
      start() {
        window.activeRecognition = this;
      }
      stop() {
        this.dispatchEvent(new Event('end'));
      }
      abort() {
        this.stop();
      }
    }
    window.SpeechRecognition = window.webkitSpeechRecognition = FakeSpeechRecognition;
  });

  async function emitEvent(type, fields) {
    await page.waitForFunction(() => window.activeRecognition);
    await page.evaluate(
      (event) =>
        window.activeRecognition.dispatchEvent(Object.assign(new Event(event.type), event.fields)),
      { type, fields },
    );
  }

  return {
    hasStarted: () => page.evaluate(() => 'activeRecognition' in window),
    speakText: (transcript) =>
      emitEvent('result', {
        resultIndex: 0,
        results: [{ 0: { transcript, confidence: 1 }, length: 1, isFinal: true }],
      }),
    denyPermission: () => emitEvent('error', { error: 'not-allowed' }),
  };
}
