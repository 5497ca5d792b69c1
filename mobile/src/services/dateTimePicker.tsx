import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: string;
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when a dialog closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** Mounting it opens a dialog on Android, and draws the picker in place elsewhere. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export const DeviceDateTimePicker: DateTimePicker = ({ label, onChange, onClose, ...props }) => (
  <NativeDateTimePicker
    {...props}
    accessibilityLabel={label}
    display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
    onValueChange={(_event, value) => {
      if (Platform.OS === 'android') {
        onClose();
      }
      onChange(value);
    }}
    onDismiss={onClose}
  />
);
