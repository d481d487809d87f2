import type { ReactElement } from 'react';
import type { IconName } from '@/types/icons';
import { Card } from './Card';
import { IconBubble } from './IconBubble';
import { Typography } from './Typography';

/** Says, above a form, what the form does. */
export function IntroductionCard({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactElement {
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <IconBubble name={icon} />
      <Typography color="textMuted" className="flex-1">
        {message}
      </Typography>
    </Card>
  );
}
