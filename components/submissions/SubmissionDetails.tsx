import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Typography } from '@/components/ui/Typography';
import { usePhoto } from '@/hooks/submissions/use-photo';
import { useLocale } from '@/hooks/use-locale';
import type { Submission, SubmissionArea, SubmissionHeading } from '@/types/submissions';
import { PhotoView } from './PhotoView';
import { SubmissionRow } from './SubmissionRow';

function StoredPhoto({ id }: { id: string }): ReactElement {
  const photoQuery = usePhoto(id);
  return <QueryView query={photoQuery}>{(photo) => <PhotoView {...photo} />}</QueryView>;
}

interface SubmissionDetailsProps {
  area: SubmissionArea;
  submission: Submission;
  heading: SubmissionHeading;
}

export function SubmissionDetails({
  area,
  submission: { number, status, text, photoId, createdAt, updatedAt },
  heading,
  children,
}: PropsWithChildren<SubmissionDetailsProps>): ReactElement {
  const { t, formatDateTime } = useLocale();
  return (
    <>
      <RowGroup>
        <SubmissionRow {...heading} status={status} />
        <DetailRow isReference label={t(`${area}.number`)} value={number} />
        <DetailRow label={t('submissions.sentOn')} value={formatDateTime(createdAt)} />
        {updatedAt !== createdAt && (
          <DetailRow label={t('submissions.updatedOn')} value={formatDateTime(updatedAt)} />
        )}
      </RowGroup>
      <Typography variant="caption" color="textMuted">
        {t(`${area}.statusHint`)}
      </Typography>
      <SectionTitle title={t('submissions.content')} />
      <Card className="p-3.5">
        {/* The text can be in either language, whichever the app is in. */}
        <Typography selectable style={{ writingDirection: 'auto' }}>
          {text}
        </Typography>
      </Card>
      {children}
      {photoId !== null && <StoredPhoto id={photoId} />}
    </>
  );
}
