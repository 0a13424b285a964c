import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Jest has no layout engine, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
