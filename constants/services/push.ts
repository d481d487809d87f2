import type { Service } from './service';

export const PUSH_SERVICES: Service[] = [];
