/** Each of these makes up for one system's limit, and is left out of the other's build. */
module.exports = {
  dependencies: {
    'react-native-background-actions': { platforms: { ios: null } },
    'react-native-teleport': { platforms: { android: null } },
  },
};
