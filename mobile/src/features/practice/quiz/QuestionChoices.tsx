import type { ReactNode } from 'react';

import type { PhraseLanguages } from '@/features/phrases/PhraseContent';

import { ChoiceList } from './ChoiceList';
import type { ChoiceQuestion } from './questions';

interface QuestionChoicesProps {
  question: ChoiceQuestion;
  languages: PhraseLanguages;
  chosenId: string | null;
  onChoose: (phraseId: string) => void;
}

/** A question's choices, each showing the side of its phrase that is asked for. */
export function QuestionChoices({
  question,
  languages,
  chosenId,
  onChoose,
}: QuestionChoicesProps): ReactNode {
  const choices = question.choices.map(({ id, target, meaning, romanization }) =>
    question.type === 'pickMeaning'
      ? { id, text: meaning, language: languages.baseLang }
      : { id, text: target, language: languages.targetLang, romanization },
  );
  return (
    <ChoiceList
      choices={choices}
      correctId={question.phrase.id}
      chosenId={chosenId}
      onChoose={onChoose}
    />
  );
}
