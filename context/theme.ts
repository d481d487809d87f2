import { createContext } from 'react';
import { THEMES } from '@/services/theme';

export const ThemeContext = createContext(THEMES.light);
