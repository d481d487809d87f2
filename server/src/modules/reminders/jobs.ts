import type { FastifyPluginAsync } from 'fastify';
import { addDailyJob } from '../deadlines/daily-job.js';
import { isQuietTime } from './rules.js';
import { sendReminders } from './service.js';

const reminderJobs: FastifyPluginAsync = async (app) => {
  addDailyJob(app, { name: 'send-reminders', processUsers: sendReminders, isPaused: isQuietTime });
};

export default reminderJobs;
