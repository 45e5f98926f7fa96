import { lightFetch } from '../support/server';

const fail = () => Promise.reject(new Error('Network request failed'));

/** A third of requests meet with one of these. */
export function aBadNetwork(dice) {
  const delayed = [];
  const mishaps = {
    requestLost: fail,
    replyLost: (send) => send().then(fail),
    repeated: (send) => send().then(send),
    late(send) {
      delayed.push(send);
      return fail();
    },
    repeatedLate(send) {
      delayed.push(send);
      return send();
    },
  };

  return {
    fetch(url, { method, headers, body }) {
      const send = () => lightFetch(url, { method, headers, body });
      if (!dice.oneIn(3)) return send();
      // Only a push changes anything by coming late.
      const { late, repeatedLate, ...onTime } = mishaps;
      return dice.pick(Object.values(method === 'PUT' ? mishaps : onTime))(send);
    },

    async deliverLate() {
      for (const send of delayed.splice(0).reverse()) await send();
    },
  };
}
