import type { ReactElement } from 'react';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { FLIGHT_STATUSES } from '@/constants/flights';
import { useToggleFollow } from '@/hooks/flights/use-toggle-follow';
import { useLocale } from '@/hooks/use-locale';
import type { Flight } from '@/utils/flights';
import { FlightRow } from './FlightRow';

function FollowControls({ flight }: { flight: Flight }): ReactElement {
  const { t } = useLocale();
  const toggleFollow = useToggleFollow(flight);
  const { followed } = flight;
  return (
    <>
      {followed && <PushPermissionNotice />}
      <Typography variant="caption" color="textMuted">
        {followed ? t('flights.followingHint') : t('flights.followHint')}
      </Typography>
      <ActionButton
        action={toggleFollow}
        variant={followed ? 'secondary' : 'primary'}
        icon={followed ? 'notifications-off' : 'notifications-active'}
        label={followed ? t('flights.unfollow') : t('flights.follow')}
      />
    </>
  );
}

export function FlightDetails({ flight }: { flight: Flight }): ReactElement {
  const { t, language, formatDateTime } = useLocale();
  return (
    <>
      <RowGroup>
        <FlightRow flight={flight} />
        <DetailRow label={t('flights.airline')} value={flight.airline[language]} />
        <DetailRow label={t('flights.scheduled')} value={formatDateTime(flight.scheduled)} />
        {flight.estimated && (
          <DetailRow label={t('flights.estimated')} value={formatDateTime(flight.estimated)} />
        )}
      </RowGroup>
      {!FLIGHT_STATUSES[flight.status].isFinal && <FollowControls flight={flight} />}
    </>
  );
}
