import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useClock} from '../../hooks/useClock';
import {space} from '../../theme';
import type {Ramadan} from '../../types/prayer';
import {AppText} from '../AppText';
import {Button} from '../Button';

const ANSWERS = [
  {answer: 'eid', dayCount: 29},
  {answer: 'fast', dayCount: 30},
] as const;

/** Asks whether `ramadan.unconfirmedDate`, which is today or tomorrow, is Eid. For a card in the `deep` colour. */
export function RamadanLengthQuestion({
  ramadan,
}: {
  ramadan: Ramadan;
}): ReactElement {
  const {t} = useTranslation();
  const {hijriCalendar} = useServices();
  const day =
    useClock('today') === ramadan.unconfirmedDate ? 'today' : 'tomorrow';
  return (
    <View testID="eid-question" style={styles.question}>
      <AppText variant="smallStrong" color="onDeep">
        {t(`times.length.question.${day}`)}
      </AppText>
      <View style={styles.answers}>
        {ANSWERS.map(({answer, dayCount}) => (
          <Button
            key={dayCount}
            kind="tonal"
            label={t(`times.length.answers.${answer}`)}
            style={styles.answer}
            onPress={() => hijriCalendar.setDayCount(ramadan.year, dayCount)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {gap: space.s},
  answers: {flexDirection: 'row', gap: space.s},
  answer: {flex: 1, paddingHorizontal: space.s},
});
