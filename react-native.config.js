module.exports = {
  dependencies: {
    // Its Android module is a template that does not implement the library's specification.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
