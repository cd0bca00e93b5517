const libraryMock = require('@react-native-community/netinfo/jest/netinfo-mock');

const listeners = new Set();
let state;

function setNetInfoConnected(isConnected) {
  state = {
    type: isConnected ? 'cellular' : 'none',
    isConnected,
    isInternetReachable: isConnected,
  };
  listeners.forEach((listener) => listener(state));
}

setNetInfoConnected(true);

const netInfoMock = {
  ...libraryMock,
  fetch: async () => state,
  refresh: async () => state,
  useNetInfo: () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};

module.exports = { netInfoMock, setNetInfoConnected };
