import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True inside the tabs, whose bar already keeps clear of the home indicator. */
export const TabBarContext = createContext(false);

const KEYBOARD_CLEARANCE = 96;

interface ScreenProps extends PropsWithChildren {
  /** Stays above the content. Usually a ScreenHeader. */
  header?: ReactNode;
  /** Stays below the content, for the main action. */
  footer?: ReactNode;
  /**
   * - `scroll` pads and scrolls the content.
   * - `form` also keeps the focused field above the keyboard.
   * - `fixed` neither pads nor scrolls, and shrinks with the keyboard: for a list or a chat.
   */
  layout?: 'scroll' | 'form' | 'fixed';
}

export function Screen({ header, footer, layout = 'scroll', children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = use(TabBarContext) ? 0 : insets.bottom;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1 },
    tabIndex: 0,
    children: <View className="grow gap-3 px-4 pb-5 pt-1">{children}</View>,
  } as const;
  const footerView = footer && <View className="gap-3 px-4 pb-4 pt-2">{footer}</View>;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom }}>
      <KeyboardAvoidingView behavior="padding" enabled={layout === 'fixed'} style={{ flex: 1 }}>
        {header}
        {layout === 'scroll' && <ScrollView {...scrollProps} />}
        {layout === 'form' && (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardDismissMode="on-drag"
            {...scrollProps}
          />
        )}
        {layout === 'fixed' && <View className="flex-1">{children}</View>}
        {footerView}
      </KeyboardAvoidingView>
    </View>
  );
}
