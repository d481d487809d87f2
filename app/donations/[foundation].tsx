import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DonationView } from '@/components/donations/DonationView';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { FOUNDATION_IDS } from '@/constants/agencies';

export default function DonationScreen(): ReactElement {
  const params = useLocalSearchParams();
  const id = FOUNDATION_IDS.find((candidate) => candidate === params.foundation);
  return id ? <DonationView key={id} foundationId={id} /> : <NotFoundScreen />;
}
