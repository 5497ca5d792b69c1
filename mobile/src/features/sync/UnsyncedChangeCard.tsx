import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { OPTIONAL_PHRASE_FIELDS, REQUIRED_PHRASE_FIELDS } from '@/domain/phrases';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/providers/accountContext';
import {
  discardUnsyncedChange,
  retryUnsyncedChange,
  type UnsyncedChange,
} from '@/sync/unsyncedChanges';

const TEXT_FIELDS: string[] = [
  ...REQUIRED_PHRASE_FIELDS,
  ...OPTIONAL_PHRASE_FIELDS,
  'tags',
  'name',
  'partnerName',
  'variety',
];

/** The text that the user typed and the server did not take, one field a line. */
function getUnsavedText({ operation }: UnsyncedChange): string {
  return Object.entries(operation.fields)
    .flatMap(([field, value]) => (TEXT_FIELDS.includes(field) && value ? value : []))
    .join('\n');
}

export function UnsyncedChangeCard({ change }: { change: UnsyncedChange }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => retryUnsyncedChange(store, change.id) });
  const discard = useMutation({ mutationFn: () => discardUnsyncedChange(store, change.id) });
  const unsavedText = getUnsavedText(change);
  return (
    <Card>
      <Text variant="cardTitle">{change.title ?? t('sync.practice')}</Text>
      <Notice
        tone="streak"
        icon="triangle-exclamation"
        message={getErrorCodeMessage(change.code)}
      />
      {unsavedText !== '' && (
        <View className="gap-0.5 rounded-input bg-inset p-3.5">
          <Text variant="caption" color="muted" className="uppercase">
            {t('sync.yourVersion')}
          </Text>
          <Text selectable>{unsavedText}</Text>
        </View>
      )}
      {change.dependentCount > 0 && (
        <Text variant="small" color="muted">
          {t('sync.dependents', { count: change.dependentCount })}
        </Text>
      )}
      <View className="flex-row gap-3">
        {change.canRetry && (
          <Button
            label={t(change.code === 'edit_conflict' ? 'sync.keepMine' : 'common.retry')}
            isCompact
            className="flex-1"
            onPress={() => retry.mutate()}
          />
        )}
        <Button
          label={t('sync.discard')}
          appearance="surface"
          tone="danger"
          isCompact
          className="flex-1"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        confirmLabel={t('sync.discard')}
        onConfirm={() => discard.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
