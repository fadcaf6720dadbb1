import {act, screen} from '@testing-library/react-native';
import type {Switches} from '../../../dev/standins/switches';
import type {Services} from '../../../src/services/services';
import type {Settings} from '../../../src/types/settings';
import {createPhone, IN_LONDON} from '../../support/phone';
import {getVerseTestId} from './citations';
import {launchReader} from './navigation';

export const SCROLLING_VIEWS = ['verses', 'recitation'] as const;

/** The flowing view hides its text from screen readers, and so from queries by default. */
export const INCLUDE_HIDDEN = {includeHiddenElements: true};

export const launchReaderWith = (
  citation: string,
  settings: Partial<Settings>,
  switches?: Switches,
) =>
  launchReader(
    citation,
    createPhone({settings: {...IN_LONDON, ...settings}, switches}),
  );

export const updateSettings = (services: Services, change: Partial<Settings>) =>
  act(async () => services.settings.update(change));

export const getVerseElement = (citation: string) =>
  screen.getByTestId(getVerseTestId(citation), INCLUDE_HIDDEN);
