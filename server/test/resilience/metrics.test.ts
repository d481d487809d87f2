import { expect, it } from 'vitest';
import { startReplica } from '../support/replica.js';
import { startTestServer } from '../support/test-server.js';
import { createDonationRequest } from './donations.js';

const server = await startTestServer();

async function startMeasuredReplica() {
  const replica = await startReplica(server, { HOST: '127.0.0.1', METRICS_PORT: 0 });
  const { metricsUrl } = JSON.parse(
    server.logLines.findLast((line) => line.includes('metricsUrl')),
  );

  async function readMetricLines() {
    return (await (await fetch(`${metricsUrl}/metrics`)).text()).split('\n');
  }
  return { ...replica, readMetricLines };
}

it('serves no metrics on the public port', async () => {
  const { guest } = await startMeasuredReplica();

  expect((await guest.get('/metrics')).status).toBe(404);
});

it('labels latency with the route pattern, not the URL', async () => {
  const { guest, readMetricLines } = await startMeasuredReplica();

  await guest.get('/payments/1234');

  expect(await readMetricLines()).toContain(
    'liwan_http_request_duration_seconds_count{method="GET",route="/payments/:id",status="401"} 1',
  );
});

it('counts gateway errors by agency', async () => {
  const { guest, readMetricLines } = await startMeasuredReplica();
  server.simulator.faults.set('municipality', { mode: 'unavailable' });

  await guest.get('/weather');

  const lines = await readMetricLines();
  expect(lines).toContain('liwan_gateway_errors_total{agency="municipality"} 1');
  expect(lines).toContain('liwan_gateway_errors_total{agency="police"} 0');
});

it('reports the age of the oldest pending payment', async () => {
  const { readMetricLines } = await startMeasuredReplica();
  const user = await server.signIn();
  server.simulator.faults.set('payments', { mode: 'drop_response' });

  await user.post('/payments', createDonationRequest());
  server.clock.advance(90_000);
  await user.post('/payments', createDonationRequest());

  expect(await readMetricLines()).toContain('liwan_oldest_pending_payment_age_seconds 90');
});

it.each([
  ['fails', () => Promise.reject(new Error('The job failed')), 90],
  ['completes', () => Promise.resolve(), 0],
])('reports the lag of a job that %s', async (_description, run, expectedLagSeconds) => {
  const { app, readMetricLines } = await startMeasuredReplica();
  app.jobs.add({ name: 'test-job', scope: 'replica', intervalMs: 50, run });

  app.jobs.start();
  server.clock.advance(90_000);

  await expect
    .poll(readMetricLines)
    .toContain(`liwan_job_lag_seconds{job_name="test-job"} ${expectedLagSeconds}`);
});
