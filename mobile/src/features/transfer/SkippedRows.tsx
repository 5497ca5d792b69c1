import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

interface SkippedRowsProps<Item> {
  title: string;
  items: Item[];
  describeItem: (item: Item) => { label: string; detail: string; labelLanguage?: string };
}

/** Rows that an import leaves out. There can be thousands, so they are revealed in steps. */
export function SkippedRows<Item>({
  title,
  items,
  describeItem,
}: SkippedRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {items
        .slice(0, shownCount)
        .map(describeItem)
        .map(({ label, detail, labelLanguage }, index) => (
          <View key={index} accessible className="py-2.5">
            <Text variant="label" language={labelLanguage} numberOfLines={1}>
              {label}
            </Text>
            <Text variant="small" color="muted">
              {detail}
            </Text>
          </View>
        ))}
      {items.length > shownCount && (
        <TextButton
          label={t('transfer.import.more', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + ROW_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
}
