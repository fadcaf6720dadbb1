import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {computePageMetrics} from '../../../domain/quran/mushaf/pageMetrics';
import {themedStyles} from '../../../hooks/themedStyles';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useSetting} from '../../../hooks/useSetting';
import {i18n} from '../../../locales';
import {space} from '../../../theme';
import type {VerseId} from '../../../types/quran';
import type {Store} from '../../../types/store';
import type {ReaderActions} from '../ReaderActions';
import {PageContext} from './PageContext';
import {Pager} from './Pager';

interface Props {
  position: Store<VerseId>;
  actions: ReaderActions;
}

/** The 604 pages of the Madani print, opened at `position`. It fills its parent. */
export function PageView({position, actions}: Props): ReactElement {
  const styles = useStyles();
  const script = useSetting('script');
  const {scale: pixelRatio} = useWindowDimensions();
  const {width, height, viewProps} = useMeasuredSize();
  const [openedVerseId, setOpenedVerseId] = useState<VerseId | null>(
    position.get,
  );

  const context = useMemo(
    () => ({
      actions,
      metrics: computePageMetrics({width, height, pixelRatio}),
    }),
    [actions, width, height, pixelRatio],
  );

  return (
    <>
      {script !== 'uthmani' && (
        <AppText
          capped
          variant="caption"
          color="muted"
          align="center"
          style={styles.scriptNote}
        >
          {i18n.t('quran.mushaf.uthmaniOnly')}
        </AppText>
      )}
      <View {...viewProps} testID="mushaf" style={styles.viewport}>
        {width > 0 && (
          <PageContext value={context}>
            {/* A scroll offset is only valid for one page width. */}
            <Pager
              key={width}
              initialVerseId={position.get()}
              openedVerseId={openedVerseId}
              onTurn={() => setOpenedVerseId(null)}
            />
          </PageContext>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    viewport: {flex: 1},
    scriptNote: {
      paddingHorizontal: space.s,
      paddingVertical: space.xs,
      backgroundColor: colors.ornamentFill,
    },
  }),
);
