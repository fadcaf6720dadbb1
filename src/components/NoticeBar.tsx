import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {PAGE_FOOTER_HEIGHT} from '../domain/quran/mushaf/pageMetrics';
import {themedStyles} from '../hooks/themedStyles';
import {useStore} from '../hooks/useStore';
import {column, radius, space, TOUCH_TARGET} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Tappable} from './Tappable';

/** The height of a one-line notice, with its margins. */
export const NOTICE_BAR_HEIGHT = TOUCH_TARGET + 2 * space.s;

interface Props {
  /** Fits a short notice into the page's footer. */
  isOverPrintedPage?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current notice, if there is one. */
export function NoticeBar({
  isOverPrintedPage,
  style,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {notices} = useServices();
  const notice = useStore(notices);
  const styles = useStyles();
  if (!notice) {
    return null;
  }
  const {id, text, action, sticky} = notice;
  const isCompact = isOverPrintedPage && !sticky;
  return (
    <View
      style={[styles.container, isCompact && styles.noVerticalPadding, style]}
    >
      <View
        key={id}
        testID="notice"
        aria-live="polite"
        style={[styles.bar, isCompact && styles.compactBar]}
      >
        <AppText
          capped
          variant="small"
          color="onDeep"
          style={[styles.text, isCompact && styles.noVerticalPadding]}
        >
          {text}
        </AppText>
        {action && (
          <Tappable
            style={[styles.action, isCompact && styles.compactAction]}
            onPress={() => {
              notices.dismiss(id);
              action.run();
            }}
          >
            <AppText capped variant="smallStrong" color="lime" align="center">
              {action.label}
            </AppText>
          </Tappable>
        )}
        {sticky && (
          <IconButton
            icon="close"
            color="onDeep"
            label={t('common.close')}
            onPress={() => notices.dismiss(id)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, dark}) =>
  StyleSheet.create({
    container: {...column, padding: space.s},
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.s,
      borderRadius: radius.m,
      backgroundColor: dark ? colors.deep : colors.night,
    },
    text: {flex: 1, padding: space.s},
    action: {
      justifyContent: 'center',
      maxWidth: '45%',
      paddingHorizontal: space.s,
    },
    noVerticalPadding: {paddingVertical: 0},
    compactBar: {minHeight: PAGE_FOOTER_HEIGHT},
    // The touch target keeps its height by extending above the bar.
    compactAction: {
      marginTop: PAGE_FOOTER_HEIGHT - TOUCH_TARGET,
      paddingTop: TOUCH_TARGET - PAGE_FOOTER_HEIGHT,
    },
  }),
);
