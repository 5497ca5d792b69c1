import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { FieldFrame } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: (Choice<Value> & { icon?: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few choices. Only a screen reader gets `label`. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          icon={choice.icon}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

/** A ChipGroup as a labelled form field. */
export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>): ReactNode {
  return (
    <FieldFrame label={props.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}
