import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';
import { getFineDisplayStatus, type FineDisplayStatus } from '@/utils/fines';

const STATUS_TONES: Record<FineDisplayStatus, Tone> = {
  open: 'warning',
  overdue: 'danger',
  paid: 'success',
};

interface FineCardProps {
  fine: Schema<'Fine'>;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export function FineCard({ fine, isSelected, onToggle }: FineCardProps): ReactElement {
  const { tw } = useTheme();
  const { t, language, formatAmount, formatDate } = useLocale();
  const status = getFineDisplayStatus(fine, useToday());
  const plate = t('vehicles.plateNumber', { plate: fine.plate });

  const rowProps = {
    title: fine.offence[language],
    subtitle: `${fine.location[language]}\n${joinDetails(formatDate(fine.date), plate)}`,
    trailing: (
      <>
        <Typography weight="semibold">{formatAmount(fine.amountFils)}</Typography>
        <Badge tone={STATUS_TONES[status]} label={t(`fines.status.${status}`)} />
      </>
    ),
  };

  return (
    <Card className={isSelected && 'border-link'}>
      {status === 'paid' ? (
        <ListRow {...rowProps} leading={<Icon name="check-circle" color="success" />} />
      ) : (
        <CheckboxRow {...rowProps} isChecked={isSelected} onToggle={() => onToggle(fine.id)} />
      )}
      <View style={tw('border-t border-border')}>
        <DetailRow isReference label={t('fines.number')} value={fine.number} />
      </View>
    </Card>
  );
}
