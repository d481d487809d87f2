import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { SUBMISSION_STATUS_TONES } from '@/constants/submissions';
import { useLocale } from '@/hooks/use-locale';
import type { Submission, SubmissionHeading } from '@/types/submissions';

interface SubmissionRowProps extends SubmissionHeading {
  status: Submission['status'];
  onPress?: () => void;
}

export function SubmissionRow({ status, ...rowProps }: SubmissionRowProps): ReactElement {
  const { t } = useLocale();
  const tone = SUBMISSION_STATUS_TONES[status];
  const badge = <Badge tone={tone} label={t(`submissions.statuses.${status}`)} />;
  return <ListRow {...rowProps} tone={tone} trailing={badge} />;
}
