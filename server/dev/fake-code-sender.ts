import type { Channel, CodeSender } from '../src/messaging/code-sender.js';
import type { Simulator } from './simulator/simulator.js';

/** Delivers nothing: the simulator records the message, and the dev entry prints it. */
export function createFakeCodeSender(channel: Channel, simulator: Simulator): CodeSender {
  return {
    async sendMessage({ recipient, text, code }) {
      simulator.recordMessage({ channel, recipient, text, code });
    },
  };
}
