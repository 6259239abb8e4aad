import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// A first render loads React Native's lazy modules, which takes longer than the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// This precedes the library's own hook, which yields before it unmounts and so lets components update outside act().
afterEach(cleanupAsync);
