import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { Card } from './Card';
import { ScrollArea } from './ScrollArea';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DELETE_BUTTON_WIDTH = 96;

interface SwipeableListProps<Item> {
  items: Item[];
  /** The row must also have a delete button, since a screen reader cannot swipe. */
  renderRow: (item: Item) => ReactElement;
  onDelete: (item: Item) => void;
  onRefresh: () => Promise<unknown>;
}

export function SwipeableList<Item extends { id: string }>({
  items,
  renderRow,
  onDelete,
  onRefresh,
}: SwipeableListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const { t, direction } = useLocale();
  // The library's sides are physical, so the swipe is mirrored here.
  const swipeProps =
    direction === 'rtl'
      ? { leftOpenValue: DELETE_BUTTON_WIDTH, disableLeftSwipe: true }
      : { rightOpenValue: -DELETE_BUTTON_WIDTH, disableRightSwipe: true };

  return (
    <ScrollArea onRefresh={onRefresh}>
      {(scrollProps) => (
        <SwipeListView
          {...scrollProps}
          {...swipeProps}
          data={items}
          keyExtractor={(item) => item.id}
          swipeRowStyle={tw('mb-3')}
          recalculateHiddenLayout
          renderItem={({ item }) => <Card>{renderRow(item)}</Card>}
          renderHiddenItem={({ item }, rowById) => (
            <View aria-hidden style={tw('m-px flex-1 items-end rounded-card bg-dangerTint')}>
              <Touchable
                className="w-24 flex-1 items-center justify-center"
                onPress={() => {
                  rowById[item.id]?.closeRow();
                  onDelete(item);
                }}
              >
                <Typography weight="semibold" color="danger">
                  {t('common.delete')}
                </Typography>
              </Touchable>
            </View>
          )}
        />
      )}
    </ScrollArea>
  );
}
