import { configure } from '@testing-library/react-native';

// A first render loads React Native's lazy modules, which takes longer than the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
