import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../contexts/ServicesContext';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import type {Dua} from '../../types/duas';
import {DuaText} from './DuaText';
import {QuranicDuaText} from './QuranicDuaText';

interface Props {
  dua: Dua;
  isFavourite: boolean;
}

export const DuaCard = memo(({dua, isFavourite}: Props): ReactElement => {
  const {t} = useTranslation();
  const {favouriteDuas} = useServices();
  const styles = useStyles();
  const {id, title, text, translit, source, repeatCount, note} = dua;
  return (
    <Card testID={`dua-${id}`}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="strong"
          color="heading"
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color={isFavourite ? 'primary' : 'muted'}
          label={t(`duas.favourites.${isFavourite ? 'remove' : 'add'}`, {
            title,
          })}
          style={styles.favouriteButton}
          onPress={() => favouriteDuas.toggleFavourite(id)}
        />
      </View>
      {repeatCount > 1 && (
        <View style={styles.repeatBadge}>
          <AppText variant="captionStrong" color="primary">
            {t('duas.repeatHint', {repeatCount})}
          </AppText>
        </View>
      )}
      {text.kind === 'hadith' ? (
        <DuaText ar={text.ar} en={text.en} translit={translit} />
      ) : (
        <QuranicDuaText range={text} translit={translit} />
      )}
      <View style={styles.footer}>
        {note ? (
          <AppText variant="small" color="muted">
            {note}
          </AppText>
        ) : null}
        <AppText variant="captionStrong" color="muted">
          {source}
        </AppText>
      </View>
    </Card>
  );
});

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'flex-start', gap: space.m},
    title: {flex: 1},
    favouriteButton: {margin: -(space.m - space.xs)},
    repeatBadge: {
      alignSelf: 'flex-start',
      paddingHorizontal: space.s + 2,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.tint,
    },
    footer: {
      gap: space.xs,
      marginTop: space.xs,
      paddingTop: space.m - space.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  }),
);
