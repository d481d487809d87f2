import type { ReactElement } from 'react';
import { InstitutionDirectory } from '@/components/education/InstitutionDirectory';

export default function SchoolsScreen(): ReactElement {
  return <InstitutionDirectory institutionType="school" />;
}
