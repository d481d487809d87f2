import type { Schema } from '@/types/api';
import type { Tone } from './theme';

export const FLIGHT_DIRECTIONS = ['arrival', 'departure'] as const;

export const FLIGHT_ICONS = { arrival: 'flight-land', departure: 'flight-takeoff' } as const;

export const FLIGHT_STATUSES: Record<Schema<'Flight'>['status'], { tone: Tone; isFinal: boolean }> =
  {
    scheduled: { tone: 'success', isFinal: false },
    delayed: { tone: 'warning', isFinal: false },
    boarding: { tone: 'info', isFinal: false },
    departed: { tone: 'neutral', isFinal: true },
    landed: { tone: 'neutral', isFinal: true },
    cancelled: { tone: 'danger', isFinal: true },
  };
