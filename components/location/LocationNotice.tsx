import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import type { CurrentPosition } from '@/hooks/location/use-current-position';
import { useLocale } from '@/hooks/use-locale';

interface LocationNoticeProps {
  location: CurrentPosition;
  /** Says what this screen does with the position. It is shown before the system prompt. */
  explanation: string;
}

/** Says why there is no position and offers the next step. With a position it renders nothing. */
export function LocationNotice({
  location,
  explanation,
}: LocationNoticeProps): ReactElement | null {
  const { t } = useLocale();
  switch (location.status) {
    case 'available':
      return null;
    case 'locating':
      return <Notice icon="location-searching" message={t('location.locating')} />;
    case 'undetermined':
      return (
        <Notice
          icon="my-location"
          message={explanation}
          button={{ label: t('location.useMyLocation'), onPress: location.requestPosition }}
        />
      );
    case 'denied':
      return <PermissionNotice message={t('location.denied')} />;
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          icon="location-disabled"
          message={t('location.unavailable')}
          button={{ label: t('common.retry'), onPress: location.requestPosition }}
        />
      );
  }
}
