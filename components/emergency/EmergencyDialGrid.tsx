import type { ReactElement } from 'react';
import { IconBubble } from '@/components/ui/IconBubble';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { EMERGENCY_NUMBERS } from '@/constants/emergency-numbers';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';

export function EmergencyDialGrid(): ReactElement {
  const { t } = useLocale();
  const { dialNumber } = useExternalApps();
  return (
    <TileGrid columnCount={2}>
      {EMERGENCY_NUMBERS.map(({ id, phoneNumber, icon }) => (
        <Touchable
          key={id}
          aria-label={t('emergency.callNumber', { name: t(`emergency.names.${id}`), phoneNumber })}
          onPress={() => dialNumber(phoneNumber)}
          className="grow items-center rounded-card border border-border bg-surface px-2 py-4"
        >
          <IconBubble name={icon} tone="danger" />
          <Typography variant="amount" color="danger">
            {phoneNumber}
          </Typography>
          <Typography weight="semibold" className="text-center">
            {t(`emergency.names.${id}`)}
          </Typography>
        </Touchable>
      ))}
    </TileGrid>
  );
}
