import type { FastifyPluginAsync } from 'fastify';
import { addDailyJob } from './daily-job.js';
import { refreshRecords } from './refresh-records.js';

const deadlineJobs: FastifyPluginAsync = async (app) => {
  addDailyJob(app, { name: 'refresh-deadline-records', processUsers: refreshRecords });
};

export default deadlineJobs;
