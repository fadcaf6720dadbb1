import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {formatQuarter} from '../../components/quran/formatQuarter';
import {juzOf, startsJuz} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {i18n} from '../../locales';
import {radius, space} from '../../theme';
import type {VerseId} from '../../types/quran';

interface Props {
  kind: 'juz' | 'hizb' | 'page' | 'sajdah';
  children: string;
}

/** A label in the text's margin, such as the start of a juz. */
export function Marker({kind, children}: Props): ReactElement {
  return (
    <Text allowFontScaling={false} style={useStyles()[kind]}>
      {children}
    </Text>
  );
}

/** The markers of a verse that starts a hizb quarter, as the first verse of every juz does. */
export function DivisionMarkers({verseId}: {verseId: VerseId}): ReactElement {
  const {t} = i18n;
  return (
    <>
      {startsJuz(verseId) && (
        <Marker kind="juz">{t('quran.juz', {number: juzOf(verseId)})}</Marker>
      )}
      <Marker kind="hizb">{formatQuarter(t, verseId)}</Marker>
    </>
  );
}

const useStyles = themedStyles(({colors, scaledType}) => {
  const pill = {
    ...scaledType.captionStrong,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.m,
  } as const;
  return StyleSheet.create({
    juz: {...pill, color: colors.onDeep, backgroundColor: colors.deep},
    hizb: {...pill, color: colors.heading, backgroundColor: colors.soft},
    page: {...pill, ...scaledType.caption, color: colors.muted},
    sajdah: {
      ...pill,
      color: colors.warning,
      backgroundColor: colors.warningSoft,
    },
  });
});
