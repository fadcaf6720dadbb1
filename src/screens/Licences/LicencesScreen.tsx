import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Loading} from '../../components/Loading';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {useLoaded} from '../../hooks/useLoaded';
import type {LibraryLicence} from '../../types/licence';

export function LicencesScreen(): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const readLicences = useCallback(
    async (): Promise<LibraryLicence[]> =>
      JSON.parse(await device.readAsset('licences.json')),
    [device],
  );
  const libraries = useLoaded(readLicences);
  const [selected, setSelected] = useState<LibraryLicence>();
  return (
    <Screen title={t('settings.about.licences.title')} scroll={false}>
      {libraries ? (
        <FlatList
          data={libraries}
          keyExtractor={({name}) => name}
          renderItem={({item}) => (
            <MenuRow
              title={item.name}
              detail={item.licence}
              onPress={item.text ? () => setSelected(item) : undefined}
            />
          )}
        />
      ) : (
        <Loading />
      )}
      {selected && (
        <Sheet title={selected.name} onClose={() => setSelected(undefined)}>
          <AppText variant="caption">{selected.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
