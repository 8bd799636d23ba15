import './support/app';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Text } from 'react-native';

const list = (data) =>
  createElement(FlashList, { data, renderItem: ({ item }) => createElement(Text, null, item) });

test("a row's layout may arrive after a new question has shortened the list", async () => {
  render(list(['first', 'second']));
  await act(() => new Promise(requestAnimationFrame));
  let cell = screen.getByText('second');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(list(['first']));
  await act(() => new Promise(requestAnimationFrame));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
