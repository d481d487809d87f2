import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { INSTITUTION_ICONS } from '@/constants/education';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatNumber } from '@/utils/format-number';

export function InstitutionDetails({
  institution,
}: {
  institution: Schema<'Institution'>;
}): ReactElement {
  const { t, language, formatAmount } = useLocale();
  const { name, institutionType, rating, curriculum, studentCount, levels } = institution;
  return (
    <>
      <HighlightCard
        icon={INSTITUTION_ICONS[institutionType]}
        label={t(`education.types.${institutionType}`)}
        value={name[language]}
      />
      <RowGroup>
        <DetailRow
          label={t('education.inspectionRating')}
          value={t(`education.ratings.${rating}`)}
        />
        <DetailRow
          label={t('education.curriculum')}
          value={t(`education.curricula.${curriculum}`)}
        />
        <DetailRow label={t('education.students')} value={formatNumber(studentCount)} />
      </RowGroup>
      <SectionTitle title={t('education.annualFees')} />
      <RowGroup>
        {levels.map(({ level, annualFeeFils }) => (
          <DetailRow
            key={level}
            label={t(`education.levels.${level}`)}
            value={formatAmount(annualFeeFils)}
          />
        ))}
      </RowGroup>
    </>
  );
}
