import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Choice } from './ChoiceChips';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  choices: (Choice<Value> & { detail?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that picks one of `choices` and closes. `children` follow the choices. */
export function ChoiceSheet<Value>({
  isOpen,
  title,
  choices,
  value,
  onChange,
  onClose,
  children,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {choices.map((choice) => (
          <ChoiceRow
            key={String(choice.value)}
            label={choice.label}
            detail={choice.detail}
            isSelected={choice.value === value}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
