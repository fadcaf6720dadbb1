import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStartKhatm} from '../../components/khatm/useStartKhatm';
import {useServices} from '../../contexts/ServicesContext';
import {i18n} from '../../locales';
import type {Sitting} from '../../services/quran/readingSitting';
import type {VerseId} from '../../types/quran';

/** A sitting that starts at `verseId`, and is saved on arriving, on leaving and on backgrounding. */
export function useSitting(verseId: VerseId): Sitting {
  const {readingHistory, notices, device} = useServices();
  const startKhatm = useStartKhatm();
  const [sitting] = useState(() =>
    readingHistory.createSitting({
      verseId,
      onKhatmFinish: () =>
        notices.show({
          text: i18n.t('quran.khatm.finished'),
          action: {label: i18n.t('quran.khatm.startAnother'), run: startKhatm},
        }),
    }),
  );

  useFocusEffect(
    useCallback(() => {
      sitting.save();
      const unsubscribe = device.lifecycle.onBackground(sitting.suspend);
      return () => {
        unsubscribe();
        sitting.suspend();
      };
    }, [device, sitting]),
  );

  return sitting;
}
