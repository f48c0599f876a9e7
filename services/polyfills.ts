import { install } from 'react-native-quick-crypto';

// Hermes has no `crypto` global.
install();
