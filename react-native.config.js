module.exports = {
  dependencies: {
    // Only dev/phone uses Notifee. Android's generated package list cannot differ by variant.
    '@notifee/react-native': { platforms: { ios: { configurations: ['Debug'] } } },
  },
};
