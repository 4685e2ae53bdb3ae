/** A `fetch` that loses, repeats and delays requests. */
export class FaultyNetwork {
  faultPercent = 0;
  /** Every request fails once this many have been sent, as if the app had been stopped. */
  remainingRequestCount = Infinity;
  /** Runs before each request, so that other events can happen in the middle of a sync. */
  beforeRequest = async () => {};
  delayedRequests = [];

  constructor(random) {
    this.random = random;
  }

  fetch = async (url, init) => {
    const sendAndDiscard = async () => (await fetch(url, init)).text();
    const fault =
      this.random.pickBoolean(this.faultPercent) &&
      this.random.pickItem(['lostRequest', 'lostResponse', 'repeated', 'delayed']);
    this.remainingRequestCount -= 1;
    if (this.remainingRequestCount < 0) throw new TypeError('Simulated stop');
    await this.beforeRequest();

    if (fault === 'delayed') this.delayedRequests.push(sendAndDiscard);
    if (fault === 'lostResponse' || fault === 'repeated') await sendAndDiscard();
    if (fault && fault !== 'repeated') throw new TypeError(`Simulated fault "${fault}"`);
    return fetch(url, init);
  };

  async deliverDelayedRequests() {
    for (const sendRequest of this.delayedRequests.splice(0)) await sendRequest();
  }
}
