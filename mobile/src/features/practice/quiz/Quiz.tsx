import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { isAnswerCorrect } from '@/domain/answers';
import { XP_PER_CORRECT_ANSWER } from '@/domain/xp';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { useAccount } from '@/providers/accountContext';

import { FeedbackPanel } from '../frame/FeedbackPanel';
import { FooterCaption } from '../frame/FooterCaption';
import { GameFrame } from '../frame/GameFrame';
import { buildQuizAnswer } from '../session/sessionAnswers';
import type { Session } from '../session/usePracticeSession';
import { QuestionChoices } from './QuestionChoices';
import { QuestionPrompt } from './QuestionPrompt';
import type { Question } from './questions';
import { SpellingFeedback } from './SpellingFeedback';
import { TypedAnswerField } from './TypedAnswerField';

interface QuizProps {
  session: Session;
  questions: Question[];
  languages: PhraseLanguages;
  leaveMessage?: string;
  /** Stands above each question. */
  questionHeader?: ReactNode;
  /** The feedback to the last question was dismissed. */
  onFinish: () => void;
}

/** Asks `questions` in order, each followed by its feedback. */
export function Quiz({
  session,
  questions,
  languages,
  leaveMessage,
  questionHeader,
  onFinish,
}: QuizProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [typedText, setTypedText] = useState('');
  const question = questions[questionIndex];
  if (!question) {
    throw new Error(`questionIndex ${questionIndex} is outside ${questions.length} questions`);
  }
  const { phrase } = question;
  const answer = session.answers[questionIndex];
  const earnsXp = session.journeyId !== null;
  const hasTypedText = typedText.trim() !== '';

  function submitAnswer(isCorrect: boolean, chosenId?: string): void {
    Keyboard.dismiss();
    const quizAnswer = buildQuizAnswer(phrase, isCorrect, session.answers, store.getNow());
    session.submitAnswer(questionIndex, { ...quizAnswer, chosenId });
  }

  function submitTypedText(): void {
    if (hasTypedText) {
      submitAnswer(isAnswerCorrect(typedText, phrase, languages.targetLang));
    }
  }

  function showNextQuestion(): void {
    if (questionIndex + 1 < questions.length) {
      setQuestionIndex(questionIndex + 1);
      setTypedText('');
    } else {
      onFinish();
    }
  }

  const feedback = answer && (
    <FeedbackPanel
      isCorrect={answer.isCorrect}
      xp={earnsXp ? XP_PER_CORRECT_ANSWER : undefined}
      phrase={phrase}
      languages={languages}
      onContinue={showNextQuestion}
    >
      {question.type === 'typing' ? (
        <SpellingFeedback
          answer={typedText}
          isCorrect={answer.isCorrect}
          phrase={phrase}
          language={languages.targetLang}
        />
      ) : null}
    </FeedbackPanel>
  );
  const footer =
    question.type === 'typing' ? (
      <Button label={t('practice.check')} isDisabled={!hasTypedText} onPress={submitTypedText} />
    ) : (
      <FooterCaption
        text={t('practice.question.count', { number: questionIndex + 1, total: questions.length })}
      />
    );

  return (
    <GameFrame
      progress={session.answers.length / questions.length}
      xp={earnsXp ? session.xp : undefined}
      isLeaveGuarded={session.answers.length > 0 || hasTypedText}
      leaveMessage={leaveMessage}
      footer={footer}
      feedback={feedback}
      contentKey={questionIndex}
    >
      {questionHeader}
      <QuestionPrompt question={question} languages={languages} />
      {question.type === 'typing' ? (
        <TypedAnswerField
          language={languages.targetLang}
          phrase={phrase}
          isLocked={answer !== undefined}
          onChangeText={setTypedText}
          onSubmit={submitTypedText}
          onSkip={() => submitAnswer(false)}
        />
      ) : (
        <QuestionChoices
          question={question}
          languages={languages}
          chosenId={answer?.chosenId ?? null}
          onChoose={(phraseId) => submitAnswer(phraseId === phrase.id, phraseId)}
        />
      )}
    </GameFrame>
  );
}
