import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectField } from '@/components/SelectField';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { useFormat } from '@/i18n/useFormat';
import { useAccount, useAccountState } from '@/providers/accountContext';
import { useIsOnline } from '@/stores/networkStore';

import { buildJourneyFile, fetchAccountFile } from './exportFiles';
import { ExportRow } from './ExportRow';
import { usePhraseCounts } from '@/features/phrases/queries';

function JourneyExport({ initialJourney }: { initialJourney: Journey }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const { store } = useAccount();
  const { journeys } = useAccountState();
  const [journey, setJourney] = useState(initialJourney);
  const [isChoosing, setIsChoosing] = useState(false);
  const counts = usePhraseCounts(journey.id);

  return (
    <>
      <SectionHeader title={t('transfer.export.phrases')}>
        {counts.data && <Badge label={t('phrases.count', { count: counts.data.total })} />}
      </SectionHeader>
      {journeys.length > 1 && (
        <SelectField
          label={t('transfer.export.journey')}
          valueLabel={journey.name}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <QueryContent query={counts} skeletonHeights={[136]}>
        {({ total }) =>
          total === 0 ? (
            <Notice message={t('transfer.export.noPhrases')} />
          ) : (
            <RowGroup>
              <ExportRow
                icon="table"
                tone="primary"
                label={t('transfer.export.csv')}
                detail={t('transfer.export.csvDetail')}
                getFile={() => buildJourneyFile(store, journey, 'csv')}
              />
              <ExportRow
                icon="layer-group"
                label={t('transfer.export.anki')}
                detail={t('transfer.export.ankiDetail')}
                getFile={() => buildJourneyFile(store, journey, 'anki')}
              />
            </RowGroup>
          )
        }
      </QueryContent>
      <ChoiceSheet
        isOpen={isChoosing}
        title={t('transfer.export.journey')}
        choices={journeys.map((value) => ({
          value: value.id,
          label: value.name,
          detail: formatLanguageLabel(value.targetLang),
        }))}
        value={journey.id}
        onChange={(journeyId) => setJourney(journeys.find(({ id }) => id === journeyId) ?? journey)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { journeys, activeJourney } = useAccountState();
  const isOnline = useIsOnline();
  const initialJourney = activeJourney ?? journeys[0];
  return (
    <Screen header={<ScreenHeader title={t('transfer.export.title')} />}>
      <MascotPrompt>
        <Text variant="cardTitle">{t('transfer.export.prompt')}</Text>
        <Text variant="small" color="muted">
          {t('transfer.export.promptDetail')}
        </Text>
      </MascotPrompt>
      {initialJourney && <JourneyExport initialJourney={initialJourney} />}
      <RowGroup title={t('transfer.export.account')}>
        <ExportRow
          icon="box-archive"
          tone="premium"
          label={t('transfer.export.json')}
          detail={isOnline ? t('transfer.export.jsonDetail') : t('transfer.export.jsonOffline')}
          isDisabled={!isOnline}
          getFile={() => fetchAccountFile(account)}
        />
      </RowGroup>
    </Screen>
  );
}
