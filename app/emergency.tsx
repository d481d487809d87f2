import type { ReactElement } from 'react';
import { EmergencyDialGrid } from '@/components/emergency/EmergencyDialGrid';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Typography } from '@/components/ui/Typography';
import { POLICE_NON_EMERGENCY_NUMBER } from '@/constants/emergency-numbers';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';

export default function EmergencyScreen(): ReactElement {
  const { t } = useLocale();
  const { dialNumber } = useExternalApps();
  return (
    <Screen title={t('emergency.title')}>
      <Typography color="textMuted">{t('emergency.explanation')}</Typography>
      <EmergencyDialGrid />
      <SectionTitle title={t('emergency.notUrgent')} />
      <RowGroup>
        <ListRow
          icon="call"
          title={t('emergency.policeEnquiries')}
          trailing={<Typography variant="section">{POLICE_NON_EMERGENCY_NUMBER}</Typography>}
          onPress={() => dialNumber(POLICE_NON_EMERGENCY_NUMBER)}
        />
      </RowGroup>
    </Screen>
  );
}
