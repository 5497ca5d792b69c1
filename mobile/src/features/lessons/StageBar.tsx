import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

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

interface StageBarProps {
  /** Null once all stages are done. */
  currentStage: LessonStage | null;
  onSelect: (stage: LessonStage) => void;
}

export function StageBar({ currentStage, onSelect }: StageBarProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = currentStage ? LESSON_STAGES.indexOf(currentStage) : LESSON_STAGES.length;

  function getState(index: number): keyof typeof STATE_STYLES {
    if (index < currentIndex) return 'done';
    return index === currentIndex ? 'current' : 'upcoming';
  }

  return (
    <View className="flex-row rounded-banner border-2 border-line bg-surface">
      {LESSON_STAGES.map((stage, index) => {
        const state = getState(index);
        const { className, color } = STATE_STYLES[state];
        const name = t(`lessons.stages.${stage}`);
        return (
          <Pressable
            key={stage}
            role="button"
            aria-label={t(`lessons.stageStates.${state}`, { stage: name })}
            onPress={() => onSelect(stage)}
            className="shrink grow p-1 active:opacity-60"
          >
            <View
              className={`min-h-9 grow flex-row items-center justify-center gap-1.5 rounded-input px-1 ${className}`}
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
          </Pressable>
        );
      })}
    </View>
  );
}
