import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled form field that picks one of a few choices. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}
