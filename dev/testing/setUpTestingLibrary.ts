import { configure } from '@testing-library/react-native';

// A screen's first render also loads its modules, which takes seconds with a cold transform cache.
configure({ asyncUtilTimeout: 15_000 });

// The whole app runs, with real asynchronous storage, so updates arrive outside `act` by design. Tests
// wait for what the user sees instead.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
