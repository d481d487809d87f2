import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ParkingView } from '@/components/parking/ParkingView';
import { parsePlateParams } from '@/utils/plates';

export default function ParkingScreen(): ReactElement {
  return <ParkingView initialPlate={parsePlateParams(useLocalSearchParams())} />;
}
