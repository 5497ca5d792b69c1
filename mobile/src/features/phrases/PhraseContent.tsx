import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import type { PhraseDraft } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';

export type PhraseLanguages = Pick<Journey, 'targetLang' | 'baseLang'>;

interface PhraseContentProps {
  phrase: PhraseDraft & { recordingId?: string | null };
  languages: PhraseLanguages & { tipLang?: string };
}

/** A phrase's example and tip, where it has them. */
export function PhraseNotes({ phrase, languages }: PhraseContentProps): ReactNode {
  const { t } = useTranslation();
  const { targetLang, baseLang, tipLang = baseLang } = languages;
  return (
    <>
      {phrase.example && (
        <View className="flex-row items-center gap-2 rounded-input bg-inset py-3 pe-2 ps-3.5">
          <View className="flex-1 gap-0.5">
            <Text variant="caption" color="muted" className="uppercase">
              {t('phrases.fields.example')}
            </Text>
            <Text variant="button" language={targetLang}>
              {phrase.example}
            </Text>
            {phrase.exampleMeaning && (
              <Text variant="small" color="muted" language={baseLang}>
                {phrase.exampleMeaning}
              </Text>
            )}
          </View>
          <PlayButton text={phrase.example} language={targetLang} />
        </View>
      )}
      {phrase.tip && (
        <Notice
          tone="streak"
          icon="lightbulb"
          title={t('phrases.goodToKnow')}
          message={phrase.tip}
          language={tipLang}
        />
      )}
    </>
  );
}

/** All of a phrase's text, with its play buttons. Place it in a Card. */
export function PhraseContent({ phrase, languages }: PhraseContentProps): ReactNode {
  const { targetLang, baseLang } = languages;
  const source = { text: phrase.target, language: targetLang, recordingId: phrase.recordingId };
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="phrase" language={targetLang} selectable>
            {phrase.target}
          </Text>
          {phrase.reading && (
            <Text color="muted" language={targetLang}>
              {phrase.reading}
            </Text>
          )}
          {phrase.romanization && (
            <Text variant="button" color="info-text" language="en">
              {phrase.romanization}
            </Text>
          )}
          <Text variant="cardTitle" language={baseLang} className="pt-1">
            {phrase.meaning}
          </Text>
        </View>
        <View className="items-center gap-2">
          <PlayButton {...source} isProminent />
          <PlayButton {...source} isSlow />
        </View>
      </View>
      <PhraseNotes phrase={phrase} languages={languages} />
    </View>
  );
}
