import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {themedStyles} from '../../hooks/themedStyles';
import {space} from '../../theme';

const COLUMNS = ['day', 'suhoor', 'iftar', 'fasted'] as const;

/** Hidden from screen readers, for which each cell carries its own label. */
export function ColumnHeaders(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={[tableStyles.row, styles.headers]}>
      {COLUMNS.map(name => (
        <AppText
          key={name}
          capped
          variant="captionStrong"
          color="primary"
          align={name === 'fasted' ? 'center' : undefined}
          style={tableStyles[name]}
        >
          {t(`times.calendar.columns.${name}`)}
        </AppText>
      ))}
    </View>
  );
}

export const ROW_BORDER_WIDTH = 2;

/** The geometry that aligns the rows with their headers. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s,
    borderWidth: ROW_BORDER_WIDTH,
    borderColor: 'transparent',
  },
  day: {flex: 6},
  suhoor: {flex: 5},
  iftar: {flex: 5},
  fasted: {width: 54},
});

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    headers: {
      paddingVertical: space.s,
      backgroundColor: colors.background,
    },
  }),
);
