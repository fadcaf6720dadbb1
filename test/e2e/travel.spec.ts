import {expect, expectAccessible, open, test} from './support/preview';

test.use({viewport: {width: 360, height: 640}, timezoneId: 'Asia/Karachi'});

test('after travel, the Ramadan tab keeps the update offer in view', async ({
  page,
}) => {
  await open(page, {place: '31.5204,74.3587'}, '2027-03-01T10:00:00Z');
  await page.evaluate(() =>
    window.preview.navigation.navigate('Tabs', {screen: 'Ramadan'}),
  );
  const header = page.getByTestId('calendar-location');
  await expect(header.getByText('Times for Lahore')).toBeInViewport({ratio: 1});

  await page.evaluate(() => {
    const {switches, lifecycle} = window.preview.device;
    switches.set({place: '24.8607,67.0011'});
    lifecycle.foreground();
  });
  const updateButton = header.getByRole('button', {name: 'Update location'});
  await expect(updateButton).toBeInViewport({ratio: 1});
  await expectAccessible(page);

  await updateButton.click();
  await expect(header.getByText('Times for Karachi')).toBeInViewport();
});
