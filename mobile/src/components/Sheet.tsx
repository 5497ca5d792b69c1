import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/theme/ThemeScope';

import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The screen's keyboard would cover the sheet, or come back when the sheet closes.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);
  if (!isOpen) {
    return null;
  }
  const sizeStyle = { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' }}
        >
          <SlideIn distance={240} style={{ ...sizeStyle, marginTop: insets.top + 24 }}>
            <View
              onAccessibilityEscape={onClose}
              className="rounded-t-banner bg-page"
              style={{ ...sizeStyle, paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pb-1 pe-2 ps-4 pt-3">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
              </View>
              {isFullHeight ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-4 pb-5 pt-1"
                >
                  {children}
                </ScrollView>
              )}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
