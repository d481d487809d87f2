import type { Href } from 'expo-router';
import type { AgencyId, LocalizedText } from '@/types/api';
import type { IconName } from '@/types/icons';
import type { CategoryId } from '../categories';

export type Access = 'public' | 'account' | 'national';

export interface Service {
  id: string;
  category: CategoryId;
  /** The agency whose outage makes the service unavailable, if any. */
  agency: AgencyId | null;
  /** Applies to every route that shares the first path segment of `route`. */
  access: Access;
  route: Href & string;
  icon: IconName;
  name: LocalizedText;
  /** Space-separated words that residents use for the service. Search reads both languages. */
  keywords: LocalizedText;
}
