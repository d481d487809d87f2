import type { Service } from './service';

export const DRIVING_SERVICES: Service[] = [];
