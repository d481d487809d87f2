import type { Service } from './service';

export const PAYABLES_SERVICES: Service[] = [];
