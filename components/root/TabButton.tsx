import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

const MAX_BADGE_COUNT = 99;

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
  unreadCount?: number;
  onPress: () => void;
}

function UnreadBadge({ count }: { count: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw('absolute top-0.5 ms-1 min-w-4.5 items-center rounded-full bg-danger px-1'),
        { start: '50%' },
      ]}
    >
      <Typography variant="tab" color="surface">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Typography>
    </View>
  );
}

export function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useLocale();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={t(`common.tabs.${name}`)}
      aria-valuetext={unreadCount ? t('notifications.unreadCount', { unreadCount }) : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      className={['flex-1 items-center justify-center rounded-full', isSelected && 'bg-primary']}
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <Typography variant="tab" color={color} numberOfLines={1}>
        {t(`common.tabs.${name}`)}
      </Typography>
      {unreadCount ? <UnreadBadge count={unreadCount} /> : null}
    </Touchable>
  );
}
