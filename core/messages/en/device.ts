export default {
  offline: 'No connection. Try again when you are back online.',
  timeout: 'The server took too long to answer. Try again.',
  storageFull: 'Could not save on this phone. Free some storage space.',
};
