import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { INSTITUTION_ICONS, RATING_TONES } from '@/constants/education';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

export function InstitutionRow({
  institution,
}: {
  institution: Schema<'Institution'>;
}): ReactElement {
  const { t, language } = useLocale();
  const { id, name, institutionType, curriculum, area, levels, rating } = institution;
  const feeFils = Math.min(...levels.map((level) => level.annualFeeFils));
  const subtitleLines = [
    joinDetails(t(`education.curricula.${curriculum}`), area.name[language]),
    t('education.annualFeeFrom', { feeFils }),
  ];
  return (
    <ListRow
      icon={INSTITUTION_ICONS[institutionType]}
      title={name[language]}
      subtitle={subtitleLines.join('\n')}
      trailing={<Badge tone={RATING_TONES[rating]} label={t(`education.ratings.${rating}`)} />}
      onPress={() => router.navigate({ pathname: '/education/[id]', params: { id } })}
    />
  );
}
