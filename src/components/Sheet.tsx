import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useContext, useEffect, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundaryContext} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/ServicesContext';
import {useGuardedPress} from '../contexts/TapGuardContext';
import {themedStyles} from '../hooks/themedStyles';
import {useMeasuredSize} from '../hooks/useMeasuredSize';
import {column, radius, space} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  /** Called when the sheet has slid into view, and whenever it settles there again. */
  onOpen?(): void;
  onClose(): void;
  /** Rendered outside the navigator: hand navigation in as callbacks. */
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({title, onOpen, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {lifecycle} = useServices().device;
  const {top, bottom} = useSafeAreaInsets();
  const styles = useStyles();
  const {height: windowHeight} = useWindowDimensions();
  const {height: measuredHeight, viewProps} = useMeasuredSize();
  const containerHeight = measuredHeight || windowHeight;
  const onScrimPress = useGuardedPress(onClose);
  // A Portal's children mount at its host, outside the screen's error boundary.
  const errorBoundary = useContext(ErrorBoundaryContext);
  useEffect(() => lifecycle.onBack(onClose), [lifecycle, onClose]);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.overlay}
      >
        {/* The sheet is positioned absolutely, so only a parent that shrinks lifts it above the keyboard. */}
        <View {...viewProps} style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.fill}
            onPress={onScrimPress}
          />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            // With `topInset` a full-height sheet is at position 0, to which the library never moves it on a resize.
            maxDynamicContentSize={containerHeight - top - space.l}
            handleComponent={null}
            backgroundComponent={null}
            style={styles.sheet}
            onChange={index => index === 0 && onOpen?.()}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, {paddingBottom: bottom + space.l}]}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText
                    capped
                    role="heading"
                    variant="heading"
                    color="heading"
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </View>
                <ErrorBoundaryContext value={errorBoundary}>
                  {children}
                </ErrorBoundaryContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    overlay: {flex: 1, backgroundColor: colors.scrim},
    fill: {flex: 1},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
    },
    content: {...column, gap: space.m, paddingHorizontal: space.m},
    handle: {
      alignSelf: 'center',
      width: space.xxl,
      height: space.xs,
      marginTop: space.s,
      borderRadius: radius.pill,
      backgroundColor: colors.softBorder,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -space.m,
      marginBottom: -space.s,
      marginRight: -space.s,
    },
    title: {flex: 1},
  }),
);
