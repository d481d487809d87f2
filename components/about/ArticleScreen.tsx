import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';

interface ArticleScreenProps {
  /** The dictionary whose sections the screen shows, in their order. */
  article: 'help' | 'privacy' | 'accessibility';
}

export function ArticleScreen({ article }: ArticleScreenProps): ReactElement {
  const { t } = useLocale();
  const sections: Record<string, { title: string; text: string }> = t(`${article}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen title={t(`${article}.title`)}>
      {Object.entries(sections).map(([key, { title, text }]) => (
        <Card key={key} className="gap-1.5 p-4">
          <SectionTitle title={title} />
          <Typography color="textMuted">{text}</Typography>
        </Card>
      ))}
    </Screen>
  );
}
