import type { ServerResponse } from 'node:http';

/** Limits the total cost, such as a count or a number of bytes, of the requests in progress. */
export class RequestBudget {
  private usedAmount = 0;

  constructor(private readonly capacity: number) {}

  isUnused(): boolean {
    return this.usedAmount === 0;
  }

  /** Reserves `cost` until `response` closes. Returns false when it would exceed the capacity. */
  tryReserve(response: ServerResponse, cost = 1): boolean {
    if (this.usedAmount + cost > this.capacity) {
      return false;
    }
    // Without an open socket (aborted or pipelined), a response may never emit `close`.
    if (response.socket && !response.socket.destroyed) {
      this.usedAmount += cost;
      response.on('close', () => {
        this.usedAmount -= cost;
      });
    }
    return true;
  }
}
