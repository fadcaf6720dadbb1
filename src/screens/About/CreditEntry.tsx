import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';
import {CREDIT_LINKS, type CreditId} from './credits';

export function CreditEntry({id}: {id: CreditId}): ReactElement {
  const {t} = useTranslation();
  const {device, notices} = useServices();
  const links = CREDIT_LINKS[id];

  function openLink(url: string): void {
    device
      .openUrl(url)
      .catch(() => notices.show({text: t('settings.about.linkFailed', {url})}));
  }

  return (
    <Card>
      <AppText role="heading" variant="strong" color="heading">
        {t(`settings.about.credits.${id}.title`)}
      </AppText>
      <AppText variant="small">
        {t(`settings.about.credits.${id}.text`)}
      </AppText>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({label, url}) => (
            <Button
              key={url}
              role="link"
              kind="tonal"
              label={label}
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
