import type { PropsWithChildren, ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function ProfileSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
