import {screen} from '@testing-library/react-native';
import licences from '../../assets/data/licences.json';
import {dependencies} from '../../package.json';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';

test('every dependency is listed', () => {
  expect(licences.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('every entry names its licence', () => {
  expect(licences.filter(({licence}) => typeof licence !== 'string')).toEqual(
    [],
  );
});

test('About leads to the text of a library’s licence', async () => {
  await (await createPhone().launch()).navigate('About');
  await pressElement(screen.findByText('Licences'));
  await pressElement(screen.findByText('@babel/runtime'));
  expect(
    await screen.findByText(/Permission is hereby granted/),
  ).toBeOnTheScreen();
});
