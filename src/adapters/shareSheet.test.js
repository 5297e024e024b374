import {Share} from 'react-native';
import {shareSheet} from './shareSheet';

test('shares the text as a message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: Share.sharedAction});

  await shareSheet.shareText('Order 1042');

  expect(share).toHaveBeenCalledWith({message: 'Order 1042'});
});
