import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FinesView } from '@/components/fines/FinesView';
import { parsePlateParams } from '@/utils/plates';

export default function FinesScreen(): ReactElement {
  const { emirate, plate } = parsePlateParams(useLocalSearchParams());
  return <FinesView key={`${emirate}:${plate}`} initialPlate={{ emirate, plate }} />;
}
