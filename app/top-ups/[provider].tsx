import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { TopUpView } from '@/components/top-ups/TopUpView';
import { TOP_UP_PROVIDERS } from '@/constants/agencies';

export default function TopUpScreen(): ReactElement {
  const params = useLocalSearchParams();
  const provider = TOP_UP_PROVIDERS.find((candidate) => candidate === params.provider);
  return provider ? <TopUpView key={provider} provider={provider} /> : <NotFoundScreen />;
}
