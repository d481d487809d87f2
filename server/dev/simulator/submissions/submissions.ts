import type { GatewaySubmission, StatusChange } from '../../../src/modules/submissions/gateway.js';
import type { SubmissionKind } from '../../../src/modules/submissions/schemas.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';

interface StoredSubmission extends GatewaySubmission {
  idempotencyKey: string;
}

export function getSubmissionTable(
  simulator: Simulator,
  kind: SubmissionKind,
): StateTable<StoredSubmission> {
  return simulator.getTable(`${kind}_submissions`);
}

export function saveStatusChange(
  simulator: Simulator,
  kind: SubmissionKind,
  change: StatusChange,
): void {
  const table = getSubmissionTable(simulator, kind);
  const submission = table.listRows().find(({ number }) => number === change.number);
  if (submission && submission.version < change.version) {
    table.set(submission.idempotencyKey, { ...submission, ...change });
  }
}
