import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DateTimePicker } from '@/services/dateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export const BrowserDateTimePicker: DateTimePicker = (props) => {
  const inputFormat = INPUT_FORMATS[props.mode];
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      defaultValue={format(props.value, inputFormat)}
      min={props.minimumDate && format(props.minimumDate, inputFormat)}
      style={{ minHeight: 48, paddingInline: 14, borderRadius: 18, border: '2px solid lightgray' }}
      onChange={({ target }) => {
        if (target.value) {
          props.onChange(parse(target.value, inputFormat, props.value));
        }
      }}
    />
  );
};
