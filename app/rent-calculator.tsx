import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RentCalculator } from '@/components/calculators/RentCalculator';
import { formatDirhams } from '@/utils/format-number';

export default function RentCalculatorScreen(): ReactElement {
  const rentFils = Number(useLocalSearchParams().rentFils);
  const rentText = Number.isSafeInteger(rentFils) && rentFils > 0 ? formatDirhams(rentFils) : '';
  return <RentCalculator key={rentText} initialRentText={rentText} />;
}
