import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

const COLUMN_COUNT = 2;

interface CardGridProps<Item> {
  items: Item[];
  renderCard: (item: Item, index: number) => ReactNode;
  emptyState?: ReactElement;
}

/** The dictionary's cards, with the credit for its words under them. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  emptyState,
}: CardGridProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 px-2.5">
      <FlashList
        data={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View className="grow px-1.5 pb-3">{renderCard(item, index)}</View>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          items.length > 0 ? (
            <Text variant="small" color="muted" isCentered className="px-4 pb-5 pt-1">
              {t('lessons.dictionary.credit')}
            </Text>
          ) : null
        }
      />
    </View>
  );
}
