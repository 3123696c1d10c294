import { configure } from '@testing-library/react-native';

// Screen tests wait for real TLS and SQLite, which can exceed the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Real sockets and timers update components at any time, not only inside `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
