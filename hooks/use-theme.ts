import { use } from 'react';
import { ThemeContext } from '@/context/theme';
import type { Theme } from '@/services/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
