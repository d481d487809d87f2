import type { ReactElement } from 'react';
import { ArticleScreen } from '@/components/about/ArticleScreen';

export default function PrivacyScreen(): ReactElement {
  return <ArticleScreen article="privacy" />;
}
