import type { ReactElement } from 'react';
import { ArticleScreen } from '@/components/about/ArticleScreen';

export default function AccessibilityScreen(): ReactElement {
  return <ArticleScreen article="accessibility" />;
}
