import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QuranSearch} from '../../components/quran/QuranSearch';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {SURAHS} from '../../domain/quran/structure';
import {space} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {JuzPicker} from './JuzPicker';
import {PagePicker} from './PagePicker';
import {VersePicker} from './VersePicker';

const TABS = ['verse', 'page', 'juz'] as const;
const PICKERS = {verse: VersePicker, page: PagePicker, juz: JuzPicker};

/** The search box, over pickers that reach any verse, page or quarter without typing. */
export function GoToScreen({route}: ScreenProps<'GoTo'>): ReactElement {
  const {t} = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('verse');
  const {surah, verseId = SURAHS[surah - 1].firstVerse} = route.params;
  const Picker = PICKERS[tab];
  return (
    <Screen title={t('quran.goTo.title')} scroll={false}>
      <QuranSearch label={t('quran.goTo.label')} openSurah={surah}>
        <View style={styles.tabs}>
          <Segments
            tabs
            label={t('quran.goTo.title')}
            options={TABS.map(value => ({
              value,
              label: t(`quran.goTo.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        <Picker verseId={verseId} />
      </QuranSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: space.m, paddingBottom: space.s},
});
