import {renderAsync, screen} from '@testing-library/react-native';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {ServicesContext} from '../../src/contexts/ServicesContext';
import {ThemeProvider} from '../../src/contexts/ThemeContext';
import {i18n} from '../../src/locales';
import {QuranicDuaText} from '../../src/screens/DuaList/QuranicDuaText';
import {fonts} from '../../src/theme';
import {parseCitation} from '../quran/support/citations';
import {createPhone, IN_LONDON} from '../support/phone';
import {readBundledVerse} from './support';

async function renderDua(citation: string, settings) {
  const phone = createPhone({settings: {...IN_LONDON, ...settings}});
  const {services} = await phone.start();
  const verseId = parseCitation(citation);
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <ThemeProvider appearance="light" fontScale={1}>
          <ErrorBoundary fallback={null}>
            <QuranicDuaText
              range={{firstVerse: verseId, lastVerse: verseId}}
              translit=""
            />
          </ErrorBoundary>
        </ThemeProvider>
      </ServicesContext>
    </I18nextProvider>,
  );
}

test('a Quranic dua has the chosen translation and its credit', async () => {
  await renderDua('2:201', {translation: 'kuliev'});
  expect(
    screen.getByText(readBundledVerse('kuliev', '2:201').text),
  ).toBeOnTheScreen();
  expect(screen.getByText('Elmir Kuliev, Tanzil.net')).toBeOnTheScreen();
});

test('a Quranic dua uses the chosen script and its font', async () => {
  await renderDua('2:201', {script: 'indopak'});
  expect(screen.getByText(/\u06dd٢٠١/)).toHaveStyle({
    fontFamily: fonts.indopak,
  });
});

test("a Quranic dua keeps its translation while the reader's is off", async () => {
  await renderDua('2:201', {showTranslation: false});
  expect(screen.getByTestId('translation')).toBeOnTheScreen();
});

test('a Quranic dua has no commentary while that is off', async () => {
  await renderDua('2:201', {translation: 'muyassar', showTranslation: false});
  expect(screen.getByText(/٢٠١/)).toBeOnTheScreen();
  expect(screen.queryByTestId('translation')).toBeNull();
});

test('a Quranic dua shows a commentary that began at an earlier verse', async () => {
  await renderDua('20:26', {translation: 'muyassar'});
  expect(screen.getByText(/^Commentary on 20:25–/)).toBeOnTheScreen();
});
