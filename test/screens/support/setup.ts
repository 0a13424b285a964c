import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Jest has no layout engine, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

// iOS calls `onDismiss` once a modal is hidden, and menus and dialogs wait for it.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal({ visible = true, onDismiss, children }) {
    const notifyDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible) notifyDismissal();
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

// The Android picker requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
