const resolve = require('react-native-reanimated/jest/resolver');

// Metro loads the bottom sheet's source. In its CommonJS build, a worklet
// captures the whole of react-native and so loads every native module.
const packageFilter = manifest =>
  manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolve(request, {...options, packageFilter});
