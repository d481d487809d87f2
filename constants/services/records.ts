import type { Service } from './service';

export const RECORDS_SERVICES: Service[] = [];
