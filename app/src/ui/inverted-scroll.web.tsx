import { Children, type KeyboardEvent, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** In heights of the list, toward its top. */
const STEPS: Record<string, number> = {
  ArrowUp: 0.1,
  ArrowDown: -0.1,
  PageUp: 0.9,
  PageDown: -0.9,
};

function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  const step = STEPS[event.key];
  const list = event.currentTarget;
  // React also bubbles the keys of a dialog that a row has opened.
  if (!step || !list.contains(event.target as Node)) return;
  event.preventDefault();
  list.scrollBy(0, step * list.clientHeight);
}

/**
 * An inverted list is drawn mirrored, so a screen reader and the Tab key would go through it from
 * the bottom, and the arrows would scroll the wrong way. This turns them back, and moves no row.
 */
function InvertedScroll({ children, contentContainerStyle, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      {...rest}
      {...{ onKeyDown }}
      contentContainerStyle={[contentContainerStyle, { flexDirection: 'column-reverse' }]}
    >
      {Children.toArray(children).reverse()}
    </ScrollView>
  );
}

export const renderInvertedScroll = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <InvertedScroll {...props} />
);
