import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { RecordScreen } from '@/components/root/RecordScreen';
import { useLocale } from '@/hooks/use-locale';
import type { Submission, SubmissionArea, SubmissionHeading } from '@/types/submissions';
import { SubmissionDetails } from './SubmissionDetails';

interface SubmissionDetailScreenProps<Item> {
  area: SubmissionArea;
  query: UseQueryResult<Item, unknown>;
  getHeading: (item: Item, t: TFunction) => SubmissionHeading;
}

/** The children are the area's own details. */
export function SubmissionDetailScreen<Item extends Submission>({
  area,
  query,
  getHeading,
  children,
}: PropsWithChildren<SubmissionDetailScreenProps<Item>>): ReactElement {
  const { t } = useLocale();
  return (
    <RecordScreen title={t(`${area}.detailTitle`)} query={query} record={query.data}>
      {(submission) => (
        <SubmissionDetails area={area} submission={submission} heading={getHeading(submission, t)}>
          {children}
        </SubmissionDetails>
      )}
    </RecordScreen>
  );
}
