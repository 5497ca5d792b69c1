import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/generated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { DoubleTapGuard } from '@/features/practice/frame/DoubleTapGuard';
import { FeedbackPanel } from '@/features/practice/frame/FeedbackPanel';
import { FooterCaption } from '@/features/practice/frame/FooterCaption';
import { GameFrame } from '@/features/practice/frame/GameFrame';
import { useAnnouncement } from '@/components/useAnnouncement';
import { ChoiceList } from '@/features/practice/quiz/ChoiceList';

import { DialogueBubble } from './DialogueBubble';
import { buildExchanges, getLessonLanguages, type Exchange } from './lessonContent';
import { useAutoPlay } from './useAutoPlay';

interface StepProps {
  exchanges: Exchange[];
  languages: PhraseLanguages;
  stageBar: ReactNode;
  onContinue: () => void;
}

function ReplyStep({
  exchange,
  exchanges,
  languages,
  stageBar,
  onContinue,
}: StepProps & { exchange: Exchange }): ReactNode {
  const { t } = useTranslation();
  const { line, reply, choices } = exchange;
  const [answer, setAnswer] = useState<{ exchange: Exchange; chosenId: string } | null>(null);
  const chosenId = answer?.exchange === exchange ? answer.chosenId : null;
  const exchangeIndex = exchanges.indexOf(exchange);
  const position = t('lessons.dialogue.position', {
    number: exchangeIndex + 1,
    total: exchanges.length,
  });
  useAnnouncement(position);
  useAutoPlay(line.target, languages.targetLang);

  const feedback = chosenId && (
    <FeedbackPanel
      isCorrect={chosenId === reply.id}
      phrase={reply}
      languages={languages}
      onContinue={onContinue}
    />
  );
  return (
    <GameFrame
      progress={(exchangeIndex + (chosenId ? 1 : 0)) / exchanges.length}
      isLeaveGuarded={false}
      footer={<FooterCaption text={position} />}
      feedback={feedback}
      contentKey={exchangeIndex}
    >
      {stageBar}
      <Text role="heading" variant="heading">
        {t('lessons.dialogue.instruction')}
      </Text>
      <DialogueBubble speaker="other" line={line} languages={languages} />
      {/* Several phrases can suit a line, so the reply's meaning says which one is asked for. */}
      <DialogueBubble
        speaker="learner"
        line={reply}
        languages={languages}
        prompt={t('lessons.dialogue.prompt')}
      />
      <ChoiceList
        choices={choices.map(({ id, target, romanization }) => ({
          id,
          text: target,
          language: languages.targetLang,
          romanization,
        }))}
        correctId={reply.id}
        chosenId={chosenId}
        onChoose={(id) => setAnswer({ exchange, chosenId: id })}
      />
    </GameFrame>
  );
}

function TranscriptStep({ exchanges, languages, stageBar, onContinue }: StepProps): ReactNode {
  const { t } = useTranslation();
  const title = t('lessons.dialogue.transcript');
  useAnnouncement(title);
  const footer = (
    <DoubleTapGuard>
      <Button label={t('lessons.check.start')} onPress={onContinue} />
    </DoubleTapGuard>
  );
  return (
    <GameFrame progress={1} isLeaveGuarded={false} footer={footer}>
      {stageBar}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {exchanges.map(({ line, reply }, index) => (
        <Fragment key={index}>
          <DialogueBubble speaker="other" line={line} languages={languages} />
          <DialogueBubble speaker="learner" line={reply} languages={languages} />
        </Fragment>
      ))}
    </GameFrame>
  );
}

interface DialogueStageProps {
  lesson: Lesson;
  stageBar: ReactNode;
  onFinish: () => void;
}

/** The learner picks each reply, then reads the whole dialogue. */
export function DialogueStage({ lesson, stageBar, onFinish }: DialogueStageProps): ReactNode {
  const [exchanges] = useState(() => buildExchanges(lesson));
  const [exchangeIndex, setExchangeIndex] = useState(0);
  const exchange = exchanges[exchangeIndex];
  const stepProps = { exchanges, languages: getLessonLanguages(lesson), stageBar };
  if (!exchange) {
    return <TranscriptStep {...stepProps} onContinue={onFinish} />;
  }
  return (
    <ReplyStep
      exchange={exchange}
      {...stepProps}
      onContinue={() => setExchangeIndex(exchangeIndex + 1)}
    />
  );
}
