import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';

const TAB_ICONS = {
  index: 'home',
  bills: 'receipt-long',
  nearby: 'place',
  inbox: 'notifications',
  profile: 'person',
} as const;

type TabName = keyof typeof TAB_ICONS;

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useLocale();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={t(`common.tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      className={['flex-1 items-center justify-center rounded-full', isSelected && 'bg-primary']}
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <Typography variant="tab" color={color} numberOfLines={1}>
        {t(`common.tabs.${name}`)}
      </Typography>
    </Touchable>
  );
}
