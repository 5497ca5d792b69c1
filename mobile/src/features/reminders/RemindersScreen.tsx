import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';

import { Button } from '@/components/Button';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useServices } from '@/providers/servicesContext';
import { useTheme } from '@/theme/useTheme';

import { useReminderTime, useSaveReminderTime } from './reminderTime';
import { useFormatTime } from './useFormatTime';
import { useNotificationPermission } from './useNotificationPermission';

const DEFAULT_TIME = '19:00';
const TIME_FORMAT = 'HH:mm';

function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isBlocked = permission === 'blocked';
  return (
    <Notice
      tone="streak"
      icon="bell-slash"
      title={t('settings.reminders.blocked')}
      message={t('settings.reminders.blockedMessage')}
    >
      <Button
        label={t(isBlocked ? 'settings.reminders.openSettings' : 'settings.reminders.allow')}
        tone="streak"
        isCompact
        onPress={isBlocked ? () => void push.openSettings() : requestPermission}
      />
    </Notice>
  );
}

function TimeRow({ time }: { time: string }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { DateTimePicker } = useServices();
  const formatTime = useFormatTime();
  const saveTime = useSaveReminderTime();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View className={isPicking ? 'pb-3' : ''}>
      <Row
        icon="clock"
        label={t('settings.reminders.time')}
        detail={formatTime(time)}
        onPress={() => setIsPicking(!isPicking)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          label={t('settings.reminders.time')}
          locale={locale}
          value={parseISO(`${lightFormat(new Date(), 'yyyy-MM-dd')}T${time}`)}
          onChange={(value) => saveTime(lightFormat(value, TIME_FORMAT))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = useReminderTime();
  const saveTime = useSaveReminderTime();
  const { requestPermission } = useNotificationPermission();

  function toggleReminders(isOn: boolean): void {
    saveTime(isOn ? DEFAULT_TIME : null);
    if (isOn) {
      requestPermission();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.reminders.title')} />}>
      <MascotPrompt>
        <Text variant="cardTitle">{t('settings.reminders.prompt')}</Text>
        <Text variant="small" color="muted">
          {t('settings.reminders.promptDetail')}
        </Text>
      </MascotPrompt>
      <RowGroup>
        <Row icon="bell" tone="streak" label={t('settings.reminders.daily')}>
          <Switch
            // React Native's Switch ignores aria-label.
            accessibilityLabel={t('settings.reminders.daily')}
            value={Boolean(time)}
            onValueChange={toggleReminders}
            trackColor={{ false: colors.edge, true: colors.primary }}
            thumbColor={colors.white}
          />
        </Row>
        {time ? <TimeRow time={time} /> : null}
      </RowGroup>
      {time && <PermissionNotice />}
    </Screen>
  );
}
