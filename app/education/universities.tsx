import type { ReactElement } from 'react';
import { InstitutionDirectory } from '@/components/education/InstitutionDirectory';

export default function UniversitiesScreen(): ReactElement {
  return <InstitutionDirectory institutionType="university" />;
}
