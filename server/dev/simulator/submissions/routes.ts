import { CONTRACT_BY_KIND, SUBMISSION_KINDS } from '../../../src/modules/submissions/gateway.js';
import { STATUSES_BY_KIND } from '../../../src/modules/submissions/schemas.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { getSubmissionTable, saveStatusChange } from './submissions.js';

const NUMBER_PREFIXES = { ticket: 'FB', violation: 'VR', maintenance: 'MR' };
const FIRST_SERIAL = 204_101;

const submissionRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  for (const kind of SUBMISSION_KINDS) {
    const { createOperation, statusEvent } = CONTRACT_BY_KIND[kind];
    const table = getSubmissionTable(simulator, kind);

    simulator.implementOperation(createOperation, ({ id, submitterId, content }) => {
      const idempotencyKey = `${submitterId}:${id}`;
      const submission = table.get(idempotencyKey) ?? {
        idempotencyKey,
        number: `${NUMBER_PREFIXES[kind]}-${FIRST_SERIAL + table.size}`,
        status: STATUSES_BY_KIND[kind][0],
        version: 1,
        content,
      };
      table.set(idempotencyKey, submission);
      return submission;
    });

    simulator.events.onPublish(statusEvent, (change) => saveStatusChange(simulator, kind, change));
  }
};

export default submissionRoutes;
