import type { Service } from './service';

export const FAMILY_SERVICES: Service[] = [];
