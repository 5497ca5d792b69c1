import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldFrameProps {
  valueLabel?: string;
  placeholder?: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or a picker. */
export function SelectField({
  valueLabel,
  placeholder,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactNode {
  const shownText = valueLabel ?? placeholder;
  const borderClassName = frameProps.error ? 'border-danger' : 'border-line';
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${shownText}`}
        onPress={onPress}
        className={`min-h-[52px] flex-row items-center gap-3 rounded-input border-2 bg-surface px-3.5 py-2 active:opacity-60 ${borderClassName}`}
      >
        <Text color={valueLabel ? 'ink' : 'muted'} className="flex-1">
          {shownText}
        </Text>
        <Icon name="chevron-down" size={14} color="muted" />
      </Pressable>
    </FieldFrame>
  );
}
