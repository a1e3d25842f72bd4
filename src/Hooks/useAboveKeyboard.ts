import {useRef, type RefObject} from 'react';
import type {LayoutChangeEvent, ScrollView, TextInput} from 'react-native';
import {SPACE} from '../styles/Theme';

type OnLayout = (event: LayoutChangeEvent) => void;

interface AboveKeyboard {
  /** Props for the PageScroll. */
  scroll: {ref: RefObject<ScrollView | null>; onLayout: OnLayout};
  /** For the child of the PageScroll that holds the field. */
  onFieldLayout: OnLayout;
  input: RefObject<TextInput | null>;
}

/** Shows a field whole, with its label and error, when the keyboard shrinks the page. */
const useAboveKeyboard = (): AboveKeyboard => {
  const ref = useRef<ScrollView>(null);
  const input = useRef<TextInput>(null);
  const field = useRef({y: 0, height: 0});
  const room = useRef(Infinity);

  const reveal = (): void => {
    const {y, height} = field.current;
    const covered = y + height + SPACE.section - room.current;
    if (covered > 0 && input.current?.isFocused()) {
      ref.current?.scrollTo({y: Math.min(y, covered)});
    }
  };

  return {
    scroll: {
      ref,
      onLayout: event => {
        room.current = event.nativeEvent.layout.height;
        reveal();
      },
    },
    onFieldLayout: event => {
      field.current = event.nativeEvent.layout;
      reveal();
    },
    input,
  };
};

export default useAboveKeyboard;
