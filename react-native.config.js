module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // An unused optional dependency of react-native-sortables. Linking it would
    // add the VIBRATE permission.
    'react-native-haptic-feedback': {platforms: {android: null, ios: null}},
  },
};
