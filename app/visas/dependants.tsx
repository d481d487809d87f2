import type { ReactElement } from 'react';
import { VisasView } from '@/components/visas/VisasView';

export default function DependantVisasScreen(): ReactElement {
  return <VisasView initialRelation="dependant" />;
}
