import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, ScrollView, View } from 'react-native';

import { BottomSheet, Input, Quantity, Screen } from '..';

describe('a field 500 points down the screen, and 80 high,', () => {
  const { scrollTo } = ScrollView.prototype;
  const screenScroll = () => screen.UNSAFE_getAllByType(ScrollView)[0];
  const leaveRoom = (height) =>
    fireEvent(screenScroll(), 'layout', { nativeEvent: { layout: { height } } });

  function focusNotes(content = <Input label="Notes" multiline />) {
    render(<Screen>{content}</Screen>);
    leaveRoom(700);
    fireEvent(screen.getByLabelText('Notes'), 'focus');
  }

  beforeEach(() => {
    scrollTo.mockClear();
    View.prototype.measureLayout.mockImplementation((_, measured) => measured(0, 500, 300, 80));
  });

  test('is scrolled clear of the keyboard', () => {
    focusNotes();
    leaveRoom(400);
    expect(scrollTo.mock.calls).toEqual([[{ y: 196 }]]);
  });

  test('stays where it is when it is already in sight', () => {
    focusNotes();
    fireEvent.scroll(screenScroll(), { nativeEvent: { contentOffset: { y: 300 } } });
    leaveRoom(400);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll the screen under its sheet', async () => {
    focusNotes(
      <BottomSheet visible title="Edit" scroll={false} onClose={() => undefined}>
        <Input label="Notes" />
      </BottomSheet>,
    );
    await screen.findByRole('button', { name: 'Close' });
    leaveRoom(400);
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test.each([
  { textSize: 1, minHeight: 29 },
  { textSize: 1.25, minHeight: 36 },
])(
  'a number that shrinks to fit has a point more than its line, at text size $textSize',
  ({ textSize, minHeight }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(textSize);
    render(<Quantity value={80} />);
    expect(screen.getByText('80')).toHaveStyle({ lineHeight: 28, minHeight });
  },
);
