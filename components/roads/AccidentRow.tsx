import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

const TONE_BY_SEVERITY = { minor: 'info', moderate: 'warning', major: 'danger' } as const;

export function AccidentRow({ accident }: { accident: Schema<'Accident'> }): ReactElement {
  const { t, language, formatTime } = useLocale();
  const tone = TONE_BY_SEVERITY[accident.severity];
  return (
    <ListRow
      icon="car-crash"
      tone={tone}
      title={accident.location[language]}
      subtitle={accident.description[language]}
      trailing={
        <>
          <Typography variant="caption" color="textMuted">
            {formatTime(accident.reportedAt)}
          </Typography>
          <Badge tone={tone} label={t(`roads.severities.${accident.severity}`)} />
        </>
      }
    />
  );
}
