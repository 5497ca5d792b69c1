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
  discardUnsyncedChanges,
  retryUnsyncedChanges,
  type UnsyncedChange,
} from '@/sync/unsyncedChanges';
import { useLocalQuery } from '@/providers/queries';
import { getJourney } from '@/storage/journeys';
import { getPhrase } from '@/storage/phraseQueries';

const TEXT_FIELDS: string[] = [
  ...REQUIRED_PHRASE_FIELDS,
  ...OPTIONAL_PHRASE_FIELDS,
  'tags',
  'name',
  'partnerName',
  'variety',
];

interface VersionBoxProps {
  title: string;
  fields: [name: string, value: unknown][];
}

/** The typed text among `fields`, one value a line. Renders nothing if there is none. */
function VersionBox({ title, fields }: VersionBoxProps): ReactNode {
  const lines = fields.flatMap(([name, value]) =>
    TEXT_FIELDS.includes(name) && value ? value : [],
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <View className="gap-0.5 rounded-input bg-inset p-3.5">
      <Text variant="caption" color="muted" className="uppercase">
        {title}
      </Text>
      <Text selectable>{lines.join('\n')}</Text>
    </View>
  );
}

/** What "Keep mine" would replace: the current values of the fields that `change` edits. */
function OtherVersion({ change: { id, operation } }: { change: UnsyncedChange }): ReactNode {
  const { t } = useTranslation();
  const { data: row } = useLocalQuery(
    ['otherVersion', id],
    ['phrases', 'journeys'],
    async (reader) =>
      operation.entity === 'journey'
        ? getJourney(reader, operation.entityId)
        : getPhrase(reader, operation.entityId),
  );
  const fields = Object.entries(row ?? {}).filter(([name]) => name in operation.fields);
  return <VersionBox title={t('sync.otherVersion')} fields={fields} />;
}

export function UnsyncedChangeCard({ change }: { change: UnsyncedChange }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => retryUnsyncedChanges(store, [change.id]) });
  const discard = useMutation({ mutationFn: () => discardUnsyncedChanges(store, [change.id]) });
  const isConflict = change.code === 'edit_conflict';
  return (
    <Card>
      <Text variant="cardTitle">{change.title ?? t('sync.practice')}</Text>
      <Notice
        tone="streak"
        icon="triangle-exclamation"
        message={getErrorCodeMessage(change.code)}
      />
      <VersionBox title={t('sync.yourVersion')} fields={Object.entries(change.operation.fields)} />
      {isConflict && <OtherVersion change={change} />}
      {change.dependentCount > 0 && (
        <Text variant="small" color="muted">
          {t('sync.dependents', { count: change.dependentCount })}
        </Text>
      )}
      <View className="flex-row gap-3">
        {change.canRetry && (
          <Button
            label={t(isConflict ? 'sync.keepMine' : 'common.retry')}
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
