import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferenceStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: key => AsyncStorage.removeItem(key),
};
