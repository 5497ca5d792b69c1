import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, PhraseSnapshot } from '@/api/generated';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAddPhrase } from '@/features/phrases/useAddPhrase';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import { updatePhrase } from '@/storage/phrases';
import { showToast } from '@/stores/toastStore';
import type { Appearance } from '@/theme/surfaces';

import { changeItem } from '../mailbox/mailboxSync';
import { planSave } from './receivedPhrases';
import { useItemJourney } from './useItemJourney';
import { useItemText } from './useItemText';
import { useUsableJourneys } from '@/features/journeys/useUsableJourneys';

interface SaveItemButtonProps {
  item: Item;
  appearance?: Appearance;
  className?: string;
}

interface JourneyButtonProps extends SaveItemButtonProps {
  snapshot: PhraseSnapshot;
  journeyId: string;
  /** Replaces "Save to Log". */
  saveLabel?: string;
  onPress?: () => void;
}

function SaveInJourneyButton({
  item,
  snapshot,
  journeyId,
  saveLabel,
  onPress,
  ...buttonProps
}: JourneyButtonProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { senderName } = useItemText(item);
  const addition = useAddPhrase(journeyId);
  const plan = useLocalQuery(['savePlan', journeyId, item.id], ['phrases'], (reader) =>
    planSave(reader, journeyId, item, snapshot),
  ).data;
  const saving = useMutation({
    mutationFn: async () => {
      // Planned again, because `plan` may still be loading or be out of date.
      const savePlan = await planSave(account.store, journeyId, item, snapshot);
      if (savePlan.action === 'none') {
        return;
      }
      const { status } =
        savePlan.action === 'create'
          ? await addition.mutateAsync(savePlan.phrase)
          : await updatePhrase(account.store, savePlan.phraseId, savePlan.changes);
      if (status === 'created' || status === 'updated') {
        showToast('success', t('partner.save.done'));
        await changeItem(account, item.id, { kind: 'read' });
      }
    },
  });

  function handlePress(): void {
    onPress?.();
    if (plan?.action === 'none') {
      router.push(`/phrases/${plan.phraseId}`);
    } else {
      saving.mutate();
    }
  }

  if (plan?.action === 'none') {
    return (
      <Button
        {...buttonProps}
        label={t('phrases.saved')}
        icon="check"
        appearance="tint"
        onPress={handlePress}
      />
    );
  }
  const updateKey = item.type === 'answer' ? 'partner.save.applyAnswer' : 'partner.save.addVoice';
  const label =
    plan?.action === 'update' ? t(updateKey, { name: senderName }) : t('phrases.saveToLog');
  return (
    <Button {...buttonProps} label={saveLabel ?? label} icon="bookmark" onPress={handlePress} />
  );
}

/** Saves a received phrase into the journey of its language. Without one, it asks where. */
export function SaveItemButton({ item, ...buttonProps }: SaveItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  const journeys = useUsableJourneys();
  const matchingJourney = useItemJourney(item);
  const [isAsking, setIsAsking] = useState(false);
  const closeSheet = (): void => setIsAsking(false);
  const [snapshot] = item.phrases;
  if (!snapshot || !item.language) {
    return null;
  }
  const phraseProps = { item, snapshot };
  if (matchingJourney) {
    return <SaveInJourneyButton {...phraseProps} {...buttonProps} journeyId={matchingJourney.id} />;
  }

  function startJourney(): void {
    closeSheet();
    router.push({ pathname: '/journeys/new', params: { targetLang: item.language } });
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={t('phrases.saveToLog')}
        icon="bookmark"
        onPress={() => setIsAsking(true)}
      />
      <Sheet isOpen={isAsking} title={t('partner.save.title')} onClose={closeSheet}>
        <Text color="muted">
          {t('partner.save.noJourney', { language: formatLanguageName(item.language) })}
        </Text>
        <Button label={t('partner.save.startJourney')} icon="plus" onPress={startJourney} />
        {journeys.map(({ id, name }) => (
          <SaveInJourneyButton
            key={id}
            {...phraseProps}
            journeyId={id}
            appearance="surface"
            saveLabel={t('partner.save.inJourney', { name })}
            onPress={closeSheet}
          />
        ))}
      </Sheet>
    </>
  );
}
