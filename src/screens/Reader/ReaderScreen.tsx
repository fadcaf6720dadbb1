import {useFocusEffect} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {ScreenProps} from '../../types/routes';
import {Visit} from './Visit';

export function ReaderScreen({
  route: {params},
}: ScreenProps<'Reader'>): ReactElement {
  useFocusEffect(useServices().device.keepAwake);

  // Each navigation here is a visit of its own, even one to the verse that the last began at.
  const [visit, setVisit] = useState({params, count: 0});
  if (visit.params !== params) {
    setVisit({params, count: visit.count + 1});
  }
  return <Visit key={visit.count} {...visit.params} />;
}
