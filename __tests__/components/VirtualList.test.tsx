import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../src/components/ui';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } };

function buildList(items: string[]) {
  return <VirtualList data={items} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent!;
  }
  return element.props.onLayout;
}

it('ignores a late layout event from a removed row', () => {
  jest.useFakeTimers();
  render(buildList(['First', 'Second']));
  const handleLayout = getLayoutHandler('Second');

  screen.rerender(buildList(['First']));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
