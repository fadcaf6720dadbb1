import {fireEvent, screen} from '@testing-library/react-native';
import {waitForTimeout} from '../support/interactions';
import {createPhone} from '../support/phone';

async function openCounter() {
  const phone = createPhone();
  const {navigate} = await phone.launch();
  await navigate('Zikr', {zikrId: 'subhanallah'});
  // Flushes the tab navigator's transition timer inside act().
  await waitForTimeout(50);
  return {phone, tapArea: await screen.findByTestId('zikr-tap-area')};
}

test('a touch that fires both touchEnd and press counts once', async () => {
  const {tapArea} = await openCounter();
  const event = {
    nativeEvent: {changedTouches: [{identifier: 0}]},
    preventDefault() {},
  };
  fireEvent(tapArea, 'touchEnd', event);
  fireEvent.press(tapArea, event);
  expect(screen.getByTestId('zikr-count')).toHaveTextContent('1/33');
});

test('a screen reader activation, which has no touches, counts once', async () => {
  const {tapArea} = await openCounter();
  fireEvent.press(tapArea, {nativeEvent: {}});
  expect(screen.getByTestId('zikr-count')).toHaveTextContent('1/33');
});

test('the display is kept awake only while the counter is open', async () => {
  const {phone} = await openCounter();
  expect(phone.isKeptAwake()).toBe(true);
  fireEvent.press(screen.getByLabelText('Back'));
  expect(phone.isKeptAwake()).toBe(false);
});
