module.exports = {
  // After changing a font, link it with `npx react-native-asset`.
  assets: ['./src/assets/fonts'],
};
