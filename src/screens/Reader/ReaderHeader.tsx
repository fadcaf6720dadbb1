import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {juzAndPage} from '../../components/quran/labels';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {surahOf} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import type {VerseId} from '../../types/quran';
import type {Store} from '../../types/store';
import {OptionsSheet} from './OptionsSheet';

interface Props {
  position: Store<VerseId>;
}

function Whereabouts({position}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const surah = useStorePart(position, surahOf);
  const detail = useStorePart(position, verse => juzAndPage(t, verse));
  return (
    <Tappable
      testID="go-to"
      aria-label={`${surah.nameEn}, ${detail}. ${t('quran.goTo.open')}`}
      style={styles.whereabouts}
      onPress={() => navigation.navigate('GoTo', {surah: surah.number})}
    >
      <View style={styles.name}>
        <AppText
          capped
          variant="strong"
          color="heading"
          numberOfLines={1}
          style={styles.shrinks}
        >
          {surah.nameEn}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </View>
      <AppText capped variant="caption" color="muted" numberOfLines={1}>
        {detail}
      </AppText>
    </Tappable>
  );
}

function TranslationButton(): ReactElement {
  const {t} = useTranslation();
  const {settings, notices} = useServices();
  const shown = useSetting('showTranslation');
  const toggle = (): void => {
    if (shown && settings.get().readerView === 'verses') {
      notices.show({
        text: t('quran.options.recitationOffer'),
        action: {
          label: t('quran.options.recitationAccept'),
          run: () =>
            settings.update({showTranslation: false, readerView: 'recitation'}),
        },
      });
    }
    settings.update({showTranslation: !shown});
  };
  return (
    <IconButton
      testID="toggle-translation"
      icon={shown ? 'translate' : 'translate-off'}
      color={shown ? 'primary' : 'muted'}
      label={t(
        shown ? 'quran.reader.hideTranslation' : 'quran.reader.showTranslation',
      )}
      onPress={toggle}
    />
  );
}

export function ReaderHeader({position}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <ScreenHeader
        title={<Whereabouts position={position} />}
        actions={
          <>
            <TranslationButton />
            <IconButton
              icon="format-size"
              label={t('quran.options.title')}
              onPress={() => setOptionsOpen(true)}
            />
          </>
        }
      />
      {optionsOpen && <OptionsSheet onClose={() => setOptionsOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    bar: {borderBottomWidth: 1, borderBottomColor: colors.divider},
    whereabouts: {justifyContent: 'center'},
    name: {flexDirection: 'row', alignItems: 'center'},
    shrinks: {flexShrink: 1},
  }),
);
