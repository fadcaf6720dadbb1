import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {verseTitle} from '../../components/quran/labels';
import {QuranSearch} from '../../components/quran/QuranSearch';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {Tappable} from '../../components/Tappable';
import {SURAHS} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import type {ScreenProps} from '../../types/routes';

const COLUMN_COUNT = 5;

/** The search box, over the verse numbers of the surah being read. */
export function GoToScreen({route}: ScreenProps<'GoTo'>): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const styles = useStyles();
  const {number, nameEn, ayahCount, firstVerse} =
    SURAHS[route.params.surah - 1];
  return (
    <Screen title={t('quran.goTo.title')} scroll={false}>
      <QuranSearch autoFocus label={t('quran.goTo.label')} openSurah={number}>
        <FlatList
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}

          numColumns={COLUMN_COUNT}
          data={Array.from(
            {length: ayahCount},
            (_, index) => firstVerse + index,
          )}
          ListHeaderComponentStyle={styles.title}
          ListHeaderComponent={
            <SectionTitle>
              {t('quran.goTo.verses', {name: nameEn})}
            </SectionTitle>
          }
          renderItem={({item, index}) => (
            <View style={styles.cell}>
              <Tappable
                aria-label={verseTitle(item)}
                style={styles.verse}
                onPress={() => openReader({verse: item})}
              >
                <AppText capped variant="smallStrong" color="heading">
                  {index + 1}
                </AppText>
              </Tappable>
            </View>
          )}
        />
      </QuranSearch>
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    grid: {paddingHorizontal: space.m - space.xs, paddingBottom: space.l},
    cell: {width: `${100 / COLUMN_COUNT}%`},
    title: {paddingHorizontal: space.xs, paddingVertical: space.s},
    verse: {
      alignItems: 'center',
      justifyContent: 'center',
      margin: space.xs,
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
  }),
);
