import type { Service } from './service';

export const SUBMISSIONS_SERVICES: Service[] = [];
