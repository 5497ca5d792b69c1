import { View } from 'react-native';

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDateTimePicker({ label, onChange }) {
  return <View accessible aria-label={label} onChange={onChange} />;
}
