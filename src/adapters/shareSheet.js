import {Share} from 'react-native';

export const shareSheet = {
  async shareText(message) {
    await Share.share({message});
  },
};
