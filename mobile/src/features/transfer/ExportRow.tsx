import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/RowGroup';
import { useServices } from '@/providers/servicesContext';
import type { TextFile } from '@/services/files';
import { useTheme } from '@/theme/useTheme';

interface ExportRowProps extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  isDisabled?: boolean;
  getFile: () => Promise<TextFile>;
}

/** A row that prepares a file and opens the share sheet with it. */
export function ExportRow({ isDisabled = false, getFile, ...rowProps }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => files.shareFile(await getFile()),
  });
  return (
    <Row {...rowProps} onPress={isDisabled || isPending ? undefined : () => mutate()}>
      {isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
    </Row>
  );
}
