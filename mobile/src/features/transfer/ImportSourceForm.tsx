import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { Journey } from '@/domain/journeys';
import { IMPORT_LIMITS } from '@/domain/phraseTable';
import { useServices } from '@/providers/servicesContext';
import { useTheme } from '@/theme/useTheme';

import {
  getLanguageHeadings,
  type ImportSource,
  readSourceFile,
  readSourceText,
} from './importSource';

const LIMIT_VALUES = {
  megabytes: IMPORT_LIMITS.byteCount / 1_000_000,
  rows: IMPORT_LIMITS.rowCount,
};

interface ImportSourceFormProps {
  journey: Journey;
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onRead: (source: ImportSource) => void;
}

export function ImportSourceForm({
  journey,
  pastedText,
  onChangePastedText,
  onRead,
}: ImportSourceFormProps): ReactNode {
  const { t } = useTranslation();
  const { colors, locale } = useTheme();
  const { files } = useServices();
  const readSource = useMutation({
    mutationFn: async (origin: 'file' | 'pastedText') => {
      const headings = getLanguageHeadings(journey, locale);
      if (origin === 'pastedText') return readSourceText(pastedText, null, headings);
      const file = await files.pickFile();
      return file && readSourceFile(file, headings);
    },
    onSuccess: (result) => {
      if (result && 'table' in result) onRead(result);
    },
  });
  const { data: result, variables: origin, isPending } = readSource;
  const errorMessage =
    result && 'code' in result ? t(`transfer.fileErrors.${result.code}`, LIMIT_VALUES) : undefined;

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('transfer.import.title')} subtitle={journey.name} />}
    >
      <MascotPrompt>
        <Text variant="cardTitle">{t('transfer.import.prompt')}</Text>
        <Text variant="small" color="muted">
          {t('transfer.import.promptDetail')}
        </Text>
      </MascotPrompt>
      <RowGroup>
        <Row
          icon="file-arrow-up"
          tone="primary"
          label={t('transfer.import.chooseFile')}
          detail={t('transfer.import.fileTypes')}
          onPress={isPending ? undefined : () => readSource.mutate('file')}
        >
          {isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
        </Row>
      </RowGroup>
      {errorMessage && origin === 'file' && (
        <Notice tone="danger" icon="triangle-exclamation" message={errorMessage} />
      )}
      <TextField
        label={t('transfer.import.pasteLabel')}
        hint={t('transfer.import.pasteHint')}
        error={origin === 'pastedText' ? errorMessage : undefined}
        value={pastedText}
        onChangeText={onChangePastedText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: 150 }}
      />
      <Button
        label={t('transfer.import.preview')}
        isDisabled={pastedText.trim() === ''}
        onPress={() => readSource.mutate('pastedText')}
      />
    </Screen>
  );
}
