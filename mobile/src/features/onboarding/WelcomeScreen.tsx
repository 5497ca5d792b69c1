import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Mascot } from '@/components/mascot/Mascot';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signIn } from '@/features/account/signIn';
import { requestJoin, useJoinRequest } from '@/features/partner/link/inviteCodes';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getAutonymLabel } from '@/i18n/languageNames';
import { useServices } from '@/providers/servicesContext';
import { showToast } from '@/stores/toastStore';
import { useTheme } from '@/theme/useTheme';

import { LocaleSheet } from './LocaleSheet';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const services = useServices();
  const { code: inviteCode } = useJoinRequest();
  const [isLocaleSheetOpen, setIsLocaleSheetOpen] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      await signIn(services, locale);
    } catch (error) {
      showToast('error', getErrorMessage(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  function signInToJoin(): void {
    requestJoin(inviteCode ?? '');
    void startSignIn();
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.signIn')}
            isBusy={isSigningIn}
            onPress={() => void startSignIn()}
          />
          <Button
            label={t('partner.join.open')}
            appearance="surface"
            isDisabled={isSigningIn}
            onPress={signInToJoin}
          />
        </>
      }
    >
      <View className="flex-row justify-end pt-3">
        <Chip
          icon="globe"
          label={getAutonymLabel(locale)}
          hasMenu
          onPress={() => setIsLocaleSheetOpen(true)}
        />
      </View>
      <View className="grow items-center justify-center">
        <View aria-hidden className="w-full max-w-80 flex-row justify-between">
          <View className="-rotate-3 rounded-input bg-primary-tint px-4 py-2.5">
            <Text
              variant="cardTitle"
              color="primary-text"
              language="es"
              maxFontSizeMultiplier={1.3}
            >
              ¡Te quiero!
            </Text>
          </View>
          <View className="rotate-3 rounded-input bg-partner-tint px-4 py-2.5">
            <Text
              variant="cardTitle"
              color="partner-text"
              language="ja"
              maxFontSizeMultiplier={1.3}
            >
              大好き！
            </Text>
          </View>
        </View>
        <Mascot width={280} />
        <Text role="heading" variant="display" language="en" isCentered className="pt-4">
          Pairakeet
        </Text>
        <Text color="muted" isCentered className="max-w-72 pt-1">
          {inviteCode ? t('partner.join.signInFirst') : t('onboarding.tagline')}
        </Text>
      </View>
      <LocaleSheet isOpen={isLocaleSheetOpen} onClose={() => setIsLocaleSheetOpen(false)} />
    </Screen>
  );
}
