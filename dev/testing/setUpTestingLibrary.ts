import { configure } from '@testing-library/react-native';

// A screen's first render also loads its modules, which takes seconds with a cold transform cache.
configure({ asyncUtilTimeout: 15_000 });
