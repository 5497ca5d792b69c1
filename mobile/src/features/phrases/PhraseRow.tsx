import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Phrase, PhraseDraft } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';

import type { PhraseLanguages } from './PhraseContent';

interface PhraseRowProps extends PropsWithChildren {
  phrase: PhraseDraft & Partial<Pick<Phrase, 'recordingId' | 'confirmedBy'>>;
  languages: PhraseLanguages;
  /** Makes the text a button. Without it, `children` may hold a control. */
  onPress?: () => void;
}

/** A phrase in a list, with its play button. `children` stand at the trailing edge. */
export function PhraseRow({ phrase, languages, onPress, children }: PhraseRowProps): ReactNode {
  const { t } = useTranslation();
  const { targetLang, baseLang } = languages;
  const contentClassName = 'flex-1 flex-row items-center gap-2 py-3';
  const content = (
    <>
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="cardTitle" language={targetLang} numberOfLines={2} className="shrink">
            {phrase.target}
          </Text>
          {phrase.confirmedBy && (
            <View role="img" aria-label={t('phrases.confirmedBy', { name: phrase.confirmedBy })}>
              <Icon name="heart-circle-check" size={14} color="partner-text" />
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {phrase.romanization && (
            <Text variant="small" color="info-text" language="en" numberOfLines={1}>
              {phrase.romanization}
            </Text>
          )}
          <Text variant="small" color="muted" language={baseLang} numberOfLines={1}>
            {phrase.meaning}
          </Text>
        </View>
      </View>
      {children}
    </>
  );
  return (
    <Card className="flex-row items-center gap-3 px-3">
      <PlayButton text={phrase.target} language={targetLang} recordingId={phrase.recordingId} />
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${contentClassName} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
    </Card>
  );
}
