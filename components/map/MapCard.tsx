import { Suspense, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { useDependencies } from '@/context/dependencies';
import type { MapProps } from '@/types/map';

export function MapCard(props: MapProps): ReactElement {
  const { MapComponent } = useDependencies();
  return (
    <Card className="h-56 bg-surfaceSunken">
      <Suspense>
        <MapComponent {...props} />
      </Suspense>
    </Card>
  );
}
