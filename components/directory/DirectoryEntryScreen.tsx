import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TileGrid } from '@/components/ui/TileGrid';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { getErrorCode } from '@/services/api-error';
import type { ErrorCode } from '@/types/api';
import type { DirectorySite } from '@/types/directory';
import { SiteLocation } from './SiteLocation';

/** A deep link can hold any id. */
const UNKNOWN_ID_ERROR_CODES: ErrorCode[] = ['not_found', 'validation_failed'];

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
  children,
}: DirectoryEntryScreenProps<Entry>): ReactElement {
  const { t } = useLocale();
  const { dialNumber, openDirections } = useExternalApps();
  const isNarrow = useIsNarrowLayout();

  if (UNKNOWN_ID_ERROR_CODES.includes(getErrorCode(query.error))) {
    return <NotFoundScreen />;
  }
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
    <Screen title={title} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{children}</QueryView>
      {site && <SiteLocation site={site} />}
    </Screen>
  );
}
