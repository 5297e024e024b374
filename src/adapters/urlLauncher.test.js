import {Linking} from 'react-native';
import {urlLauncher} from './urlLauncher';

test('opens the URL unchanged', async () => {
  await urlLauncher.openUrl('https://waze.com/ul?ll=1%2C2');

  expect(Linking.openURL).toHaveBeenCalledWith('https://waze.com/ul?ll=1%2C2');
});

test('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(urlLauncher.openUrl('waze://')).rejects.toThrow('No Activity');
});

test.each([true, false])('passes on the detection result %s', async result => {
  Linking.canOpenURL.mockResolvedValueOnce(result);

  expect(await urlLauncher.canOpenUrl('waze://')).toBe(result);
});

test('detects no app when iOS rejects an undeclared scheme', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await urlLauncher.canOpenUrl('undeclared://')).toBe(false);
});
