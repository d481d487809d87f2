import type { Service } from './service';

export const ACCOUNT_SERVICES: Service[] = [];
