import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

import { LESSON_STAGES, type LessonStage } from './lessonSteps';

const STAGE_ICONS: Record<LessonStage, IconName> = {
  phrases: 'headphones',
  dialogue: 'comments',
  check: 'bullseye',
};

const STATE_STYLES = {
  done: { className: '', color: 'primary-text' },
  current: { className: 'bg-info', color: 'on-fill' },
  upcoming: { className: '', color: 'muted' },
} as const;

/** A lesson's three stages. `currentStage` is null once all are done. */
export function StageBar({ currentStage }: { currentStage: LessonStage | null }): ReactNode {
  const { t } = useTranslation();
  const currentIndex = currentStage ? LESSON_STAGES.indexOf(currentStage) : LESSON_STAGES.length;

  function getState(index: number): keyof typeof STATE_STYLES {
    if (index < currentIndex) return 'done';
    return index === currentIndex ? 'current' : 'upcoming';
  }

  return (
    <View className="flex-row rounded-card border-2 border-line bg-surface p-1">
      {LESSON_STAGES.map((stage, index) => {
        const state = getState(index);
        const { className, color } = STATE_STYLES[state];
        const name = t(`lessons.stages.${stage}`);
        return (
          <View
            key={stage}
            accessible
            role="group"
            aria-label={t(`lessons.stageStates.${state}`, { stage: name })}
            className={`min-h-8 shrink grow flex-row items-center justify-center gap-1.5 rounded-tile px-1.5 ${className}`}
          >
            <Icon
              name={state === 'done' ? 'circle-check' : STAGE_ICONS[stage]}
              size={13}
              color={color}
            />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.3} className="shrink">
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
