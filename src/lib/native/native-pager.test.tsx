import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import PagerView from 'react-native-pager-view';

import { NativePager } from './native-pager';

jest.mock('react-native-pager-view', () => jest.fn());

const onPageChange = jest.fn();
const setPageWithoutAnimation = jest.fn();

const createPager = (pageIndex) => (
  <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
    {[]}
  </NativePager>
);
const emitPageSelected = (position) =>
  PagerView.mock.lastCall[0].onPageSelected({ nativeEvent: { position } });

describe('NativePager', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    PagerView.mockImplementation(function MockPagerView({ ref }) {
      useImperativeHandle(ref, () => ({ setPageWithoutAnimation }));
      return null;
    });
    render(createPager(2));
  });

  it('reports a swipe', () => {
    emitPageSelected(3);

    expect(onPageChange).toHaveBeenCalledWith(3);
  });

  it('does not set the page that a swipe selected', () => {
    emitPageSelected(3);

    screen.rerender(createPager(3));

    expect(setPageWithoutAnimation).not.toHaveBeenCalled();
  });

  it('sets the page when pageIndex changes', () => {
    screen.rerender(createPager(4));

    expect(setPageWithoutAnimation).toHaveBeenCalledWith(4);
  });

  it('does not report the page that pageIndex selected', () => {
    screen.rerender(createPager(4));

    emitPageSelected(4);

    expect(onPageChange).not.toHaveBeenCalled();
  });
});
