import type { ReactElement } from 'react';
import { VisasView } from '@/components/visas/VisasView';

export default function VisasScreen(): ReactElement {
  return <VisasView initialRelation="self" />;
}
