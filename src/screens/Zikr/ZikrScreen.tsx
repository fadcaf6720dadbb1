import {useFocusEffect} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import type {ScreenProps} from '../../types/routes';
import {CounterView} from './CounterView';
import {TargetForm} from './TargetForm';

export function ZikrScreen({
  route,
  navigation,
}: ScreenProps<'Zikr'>): ReactElement {
  const {t} = useTranslation();
  const {zikrCounters, device} = useServices();
  const counters = useCached(zikrCounters.get(), zikrCounters.load);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  useFocusEffect(device.keepAwake);
  if (!counters) {
    return (
      <Screen title={t('duas.zikr.title')}>
        <Loading />
      </Screen>
    );
  }

  const {zikrId} = route.params;
  const index = counters.findIndex(({zikr}) => zikr.id === zikrId);
  const nextZikr = counters[(index + 1) % counters.length].zikr;
  return (
    <Screen title={t('duas.zikr.title')} scroll={isEditingTarget}>
      {isEditingTarget ? (
        <TargetForm
          counter={counters[index]}
          onClose={() => setIsEditingTarget(false)}
        />
      ) : (
        <CounterView
          counter={counters[index]}
          onEditTarget={() => setIsEditingTarget(true)}
          onNextPhrase={() => navigation.setParams({zikrId: nextZikr.id})}
        />
      )}
    </Screen>
  );
}
