import type { Service } from './service';

export const PLACES_SERVICES: Service[] = [];
