import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import type { Coordinates } from '@/types/map';
import type { SubmissionValues } from '@/types/submissions';
import { useSubmissionForm, type SubmissionForm } from '../submissions/use-submission-form';

export type ViolationLocation = Coordinates | Schema<'Address'>;

interface ViolationValues extends SubmissionValues {
  category: Schema<'ViolationCategory'>;
  location: ViolationLocation;
}

export function useViolationForm(): SubmissionForm<ViolationValues> {
  const { client } = useDependencies();
  return useSubmissionForm<ViolationValues>('violations', (commonBody, { category, location }) =>
    client.POST('/violations', {
      body: { ...commonBody, category, lat: location.lat, lng: location.lng },
    }),
  );
}
