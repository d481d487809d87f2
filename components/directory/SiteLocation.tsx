import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/hooks/use-locale';
import type { DirectorySite } from '@/types/directory';
import { createMapRegion } from '@/utils/coordinates';

export function SiteLocation({ site }: { site: DirectorySite }): ReactElement {
  const { t, language } = useLocale();
  const { id, lat, lng } = site;
  return (
    <>
      <SectionTitle title={t('directory.location')} />
      <RowGroup>
        <DetailRow label={t('common.area')} value={site.area.name[language]} />
        <DetailRow isReference label={t('common.phoneNumber')} value={site.phone} />
      </RowGroup>
      <MapCard
        region={createMapRegion([site])}
        pins={[{ id, lat, lng, label: site.name[language], icon: 'place' }]}
      />
    </>
  );
}
