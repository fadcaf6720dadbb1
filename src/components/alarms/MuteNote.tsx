import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {CHANNEL_BEHAVIOURS} from '../../domain/alarms/channels';
import type {Channel} from '../../types/alarms';
import {Footnote} from '../times/Footnote';

/** Says whether silent mode mutes `channel` on this phone. */
export function MuteNote({channel}: {channel: Channel}): ReactElement {
  const {t} = useTranslation();
  const {supportsInsistent} = useServices().device.notifications;
  return supportsInsistent && CHANNEL_BEHAVIOURS[channel].isInsistent ? (
    <Footnote icon="volume-high" text={t('alarms.insistentNote')} />
  ) : (
    <Footnote icon="volume-off" text={t('alarms.muteNote')} />
  );
}
