import type { ReactElement } from 'react';
import { ArticleScreen } from '@/components/about/ArticleScreen';

export default function HelpScreen(): ReactElement {
  return <ArticleScreen article="help" />;
}
