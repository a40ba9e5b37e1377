import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Pager } from '../Pager';
import { WebView } from '../WebView';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return class extends Component<PropsWithChildren> {
    setPageWithoutAnimation = mockSetPage;
    override render() {
      return this.props.children;
    }
  };
});
jest.mock('react-native-webview', () => 'NativeWebView');

function buildPager(index: number, onIndexChange = jest.fn()) {
  return (
    <Pager index={index} onIndexChange={onIndexChange}>
      <View key="first" testID="first" />
      <View key="second" />
    </Pager>
  );
}

it('Pager reports a swipe', () => {
  const onIndexChange = jest.fn();
  render(buildPager(0, onIndexChange));

  fireEvent(screen.getByTestId('first'), 'pageSelected', {
    nativeEvent: { position: 1 },
  });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

it('Pager moves to a changed index', () => {
  render(buildPager(0));

  screen.rerender(buildPager(1));

  expect(mockSetPage).toHaveBeenCalledWith(1);
});

it('WebView sends its headers', () => {
  const source = {
    uri: 'https://video.example',
    headers: { Referer: 'https://app.example' },
  };

  render(<WebView {...source} label="Player" onError={jest.fn()} />);

  expect(screen.getByLabelText('Player')).toHaveProp('source', source);
});

it.each(['error', 'httpError'])('WebView reports an %s event', eventName => {
  const onError = jest.fn();
  render(
    <WebView uri="https://video.example" label="Player" onError={onError} />,
  );

  fireEvent(screen.getByLabelText('Player'), eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});
