import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import { getLocalDate } from '@/domain/localDates';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';
import { useTheme } from '@/theme/useTheme';

interface DueDateFieldProps {
  /** A calendar date, as YYYY-MM-DD. */
  value: string;
  onChange: (value: string) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { locale } = useTheme();
  const { store } = useAccount();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('partner.compose.dueDate');
  return (
    <>
      <SelectField
        label={label}
        valueLabel={formatDate(value, { weekday: 'long', month: 'long', day: 'numeric' })}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          label={label}
          locale={locale}
          value={parseISO(value)}
          minimumDate={store.getNow()}
          onChange={(date) => onChange(getLocalDate(date, store.getTimeZone()))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
