import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { RecyclingList } from './RecyclingList';

function buildList(titles: string[]) {
  return <RecyclingList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a layout event of a row that has left the data', () => {
  render(buildList(['First', 'Second']));
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 1)!.props;

  screen.rerender(buildList(['First']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});
