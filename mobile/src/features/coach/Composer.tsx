import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { validateLength } from '@/i18n/validation';

const MAX_QUESTION_LENGTH = 1000;
const MAX_INPUT_HEIGHT = 120;
// Translations put the phrase in different positions, and this character finds it.
const PHRASE_MARKER = '\ufffc';

interface ComposerProps extends PropsWithChildren {
  /** What "Is this polite?" asks about when nothing is typed. */
  latestPhrase: string | undefined;
  isEditable: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
}

/** The suggestion chips and the text box. `children` are further chips. */
export function Composer({
  latestPhrase,
  isEditable,
  canSend,
  onSend,
  children,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  // Set by a template only until the next edit, since a controlled selection disturbs an IME.
  const [template, setTemplate] = useState<{ phrase: string; caret: number }>();
  const [error, setError] = useState<string>();

  function editDraft(text: string): void {
    setDraft(text);
    setTemplate(undefined);
    setError(undefined);
  }

  /** Puts what is already typed into the template, and the caret at the phrase's end. */
  function applyTemplate(name: 'howToSay' | 'isPolite', defaultPhrase = ''): void {
    const phrase = (template?.phrase ?? draft.trim()) || defaultPhrase;
    const question = t(`coach.templates.${name}`, { phrase: PHRASE_MARKER });
    const [prefix = '', suffix = ''] = question.split(PHRASE_MARKER);
    setDraft(prefix + phrase + suffix);
    setTemplate({ phrase, caret: prefix.length + phrase.length });
    input.current?.focus();
  }

  function sendDraft(): void {
    if (!canSend || !draft.trim()) return;
    const lengthError = validateLength(draft, MAX_QUESTION_LENGTH);
    if (lengthError) {
      setError(lengthError);
      return;
    }
    onSend(draft.trim());
    editDraft('');
    // A card needs the whole screen.
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2 py-2">
      <ChipRow>
        {isEditable && (
          <>
            <Chip label={t('coach.chips.howToSay')} onPress={() => applyTemplate('howToSay')} />
            <Chip
              label={t('coach.chips.isPolite')}
              onPress={() => applyTemplate('isPolite', latestPhrase)}
            />
          </>
        )}
        {children}
      </ChipRow>
      {error && (
        <Text role="alert" variant="small" color="danger-text" className="px-4">
          {error}
        </Text>
      )}
      <View className="flex-row items-end gap-2 px-4">
        <View className="flex-1">
          <Input
            ref={input}
            label={t('coach.question')}
            placeholder={t('coach.placeholder')}
            value={draft}
            selection={template && { start: template.caret, end: template.caret }}
            onChangeText={editDraft}
            onSubmitEditing={sendDraft}
            editable={isEditable}
            aria-disabled={!isEditable}
            hasError={Boolean(error)}
            returnKeyType="send"
            blurOnSubmit
            multiline
            numberOfLines={draft ? undefined : 1}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('coach.send')}
          appearance="fill"
          size={52}
          isDisabled={!canSend || !draft.trim()}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
