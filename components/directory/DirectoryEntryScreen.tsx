import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RecordScreen } from '@/components/root/RecordScreen';
import { Button } from '@/components/ui/Button';
import { TileGrid } from '@/components/ui/TileGrid';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import type { DirectorySite } from '@/types/directory';
import { SiteLocation } from './SiteLocation';

interface DirectoryEntryScreenProps<Entry> {
  title: string;
  query: UseQueryResult<Entry, unknown>;
  /** The target of Call and Route, once the entry has loaded. */
  site: DirectorySite | undefined;
  children: (entry: Entry) => ReactElement;
}

export function DirectoryEntryScreen<Entry extends object>({
  title,
  query,
  site,
  children: renderEntry,
}: DirectoryEntryScreenProps<Entry>): ReactElement {
  const { t } = useLocale();
  const { dialNumber, openDirections } = useExternalApps();
  const isNarrow = useIsNarrowLayout();

  const footer = site && (
    <TileGrid columnCount={isNarrow ? 1 : 2}>
      <Button icon="call" label={t('common.call')} onPress={() => dialNumber(site.phone)} />
      <Button
        variant="secondary"
        icon="directions"
        label={t('common.route')}
        onPress={() => openDirections(site)}
      />
    </TileGrid>
  );
  return (
    <RecordScreen title={title} query={query} record={query.data} footer={footer}>
      {(entry) => (
        <>
          {renderEntry(entry)}
          {site && <SiteLocation site={site} />}
        </>
      )}
    </RecordScreen>
  );
}
