const zustand = jest.requireActual('zustand');

const stores = new Set();

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

module.exports = {
  ...zustand,
  create: (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore),
  /** Every store that the test file has created, so that each test can start from initial state. */
  stores,
};
