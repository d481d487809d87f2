import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowList } from '@/components/ui/RowList';
import { useDependencies } from '@/context/dependencies';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import { getCityDate } from '@/utils/city-date';
import { DeviceSignOutSheet } from './DeviceSignOutSheet';

type DeviceSession = Schema<'DeviceSession'>;

interface DeviceListProps {
  sessions: DeviceSession[];
  onRefresh: () => Promise<unknown>;
}

export function DeviceList({ sessions, onRefresh }: DeviceListProps): ReactElement {
  const { t, formatDateTime } = useLocale();
  const { client } = useDependencies();
  const sheet = useSheetItem<string>();
  const selectedId = sheet.item;

  function renderSession(session: DeviceSession): ReactElement {
    const name = session.deviceName || t('account.devices.unknownDevice');
    return (
      <ListRow
        icon="smartphone"
        title={name}
        subtitle={t('account.devices.activity', {
          signedInAt: formatDateTime(session.createdAt),
          lastUsedDate: getCityDate(session.lastUsedAt),
        })}
        trailing={
          session.isCurrent && <Badge tone="success" label={t('account.devices.current')} />
        }
        control={
          !session.isCurrent && (
            <IconButton
              icon="logout"
              color="danger"
              label={t('account.devices.signOutDevice', { name })}
              onPress={() => sheet.open(session.id)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <RowList
        items={sessions}
        getKey={(session) => session.id}
        renderRow={renderSession}
        query={{ refetch: onRefresh }}
        header={<IntroductionCard icon="devices" message={t('account.devices.introduction')} />}
      />
      {selectedId !== null && (
        <DeviceSignOutSheet
          key={selectedId}
          title={t('account.devices.signOutDeviceTitle')}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          deleteSessions={() =>
            client.DELETE('/me/sessions/{id}', { params: { path: { id: selectedId } } })
          }
        />
      )}
    </>
  );
}
