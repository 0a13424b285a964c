import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';
import { spacing } from './theme';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'children'
> {
  ref?: Ref<ScrollView | null>;
}

/** Keeps the focused input in view when the keyboard shrinks the viewport or the input grows. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const focusedInput = useRef<HostInstance>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView.current);

  function revealFocusedInput() {
    const viewport = scrollView.current?.getNativeScrollRef();
    if (!viewport || !focusedInput.current) return;
    // The margin leaves room for the field's error or hint.
    const inputBottom = focusedInput.current.getBoundingClientRect().bottom + spacing.xxl;
    const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) scrollView.current?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
  }

  // Android and browsers do this by themselves; iOS does not for a multiline input.
  const iosHandlers: ScrollViewProps = {
    onFocus: (event) => {
      focusedInput.current = event.target;
      revealFocusedInput();
    },
    onBlur: () => {
      focusedInput.current = null;
    },
    onLayout: revealFocusedInput,
    onContentSizeChange: revealFocusedInput,
  };

  return (
    <ScrollView
      {...props}
      {...(Platform.OS === 'ios' && iosHandlers)}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    />
  );
}
