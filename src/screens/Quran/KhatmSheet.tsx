import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {verseTitle} from '../../components/quran/labels';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {PAGE_COUNT, pageOf} from '../../domain/quran/structure';
import {useStore} from '../../hooks/useStore';
import type {Khatm} from '../../types/reading';
import {FinishDatePicker} from './FinishDatePicker';

interface Props {
  khatm: Khatm;
  onClose(): void;
}

export function KhatmSheet({khatm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {finishDates} = useStore(services.readingHistory);
  return (
    <Sheet title={t('quran.khatm.plan.title')} onClose={onClose}>
      <View>
        <AppText variant="smallStrong" color="heading">
          {t('quran.khatm.position', {
            verse: verseTitle(khatm.verseId),
            page: pageOf(khatm.verseId),
            pageCount: PAGE_COUNT,
          })}
        </AppText>
        {finishDates.length > 0 && (
          <AppText variant="small" color="muted">
            {t('quran.khatm.earlier', {
              dates: finishDates
                .map(date => formatDate(date, 'medium'))
                .join(', '),
            })}
          </AppText>
        )}
      </View>
      <FinishDatePicker khatm={khatm} />
      <AppText variant="small" color="muted">
        {t('quran.khatm.explanation')}
      </AppText>
      <Button
        kind="text"
        icon="trash-can-outline"
        label={t('quran.khatm.remove')}
        onPress={services.khatm.remove}
      />
    </Sheet>
  );
}
