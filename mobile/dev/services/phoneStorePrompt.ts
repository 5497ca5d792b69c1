import { Alert } from 'react-native';

import { STORE_PROMPT, type PurchaseOutcome } from './fakeBilling';

export function promptOutcomeOnPhone(): Promise<PurchaseOutcome> {
  return new Promise((resolve) =>
    Alert.alert(
      STORE_PROMPT.title,
      STORE_PROMPT.message,
      STORE_PROMPT.choices.map(({ outcome, label }) => ({
        text: label,
        onPress: () => resolve(outcome),
      })),
    ),
  );
}
