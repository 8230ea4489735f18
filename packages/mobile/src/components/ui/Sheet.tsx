// A modal bottom sheet, sized to its content, that Android's back button closes.

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../strings';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { IsInSheetContext, SheetBackground, SheetHandle } from './sheetParts';

interface OpenSheetProps {
  onClose: () => void;
  title: string;
  message?: string;
  leading?: ReactNode;
  /** False when the content has its own vertical gestures, such as a wheel or a map. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

export interface SheetProps extends OpenSheetProps {
  isOpen: boolean;
}

/** The children render in a portal, outside the screen's navigation and form contexts. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

// Mounting presents the modal. On unmount the library animates it out with its last content.
function OpenSheet({
  onClose,
  title,
  message,
  leading,
  isContentDraggable = true,
  children,
}: OpenSheetProps) {
  const insets = useSafeAreaInsets();
  // The library reads a shared value during render when `topInset` changes, so it stays fixed.
  const [topInset] = useState(insets.top + spacing.lg);
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRequest = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRequest();
      return true;
    });
    return () => {
      subscription.remove();
      // Unmounting alone leaves the portal open when the sheet has not started its animation.
      modal?.dismiss();
      // Android would move the focus to an input of the screen and keep the keyboard open.
      Keyboard.dismiss();
    };
  }, []);
  useEffect(() => navigation?.addListener('blur', () => onCloseRequest()), [navigation]);

  function handleDismiss(): void {
    // The ref is null after unmount, when the owner has already closed this sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={isContentDraggable}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Column gap="sm">
            <Row>
              {leading}
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            {!!message && <AppText color="textSecondary">{message}</AppText>}
          </Column>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A sibling of the navigator, so VoiceOver skips the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { paddingHorizontal: spacing.page },
  title: { flex: 1 },
});
