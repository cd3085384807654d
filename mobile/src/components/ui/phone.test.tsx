// What the building blocks hand to a phone's native views, with the real stylesheet.
import '../../../global.css';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { colorScheme } from 'nativewind';
import { AccessibilityInfo, Platform, processColor, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PALETTES } from '@/theme';
import { Badge, Button, Field, FormScroll, Segments, Sheet, Touchable, AppText } from '.';

const isIos = Platform.OS === 'ios';
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const nearest = (element, test) => (test(element) ? element : nearest(element.parent, test));
const styledWith = (element, property) =>
  styleOf(nearest(element, (node) => styleOf(node)?.[property] !== undefined))[property];

afterEach(() => {
  jest.clearAllMocks();
  act(() => colorScheme.set('system'));
});

it('draws classes in the light palette, and follows a change to dark', () => {
  render(
    <>
      <Button label="Post" onPress={jest.fn()} />
      <Badge label="Answered" tone="amber" />
    </>,
  );
  expect(styleOf(screen.getByText('Post'))).toMatchObject({
    fontFamily: 'Fraunces_600SemiBold',
    fontSize: 16,
    lineHeight: 23,
  });
  expect(styleOf(screen.getByRole('button'))).toMatchObject({ minHeight: 48, borderRadius: 10 });

  for (const scheme of ['light', 'dark']) {
    act(() => colorScheme.set(scheme));
    const { fern, onFill, amber } = PALETTES[scheme];
    const drawn = [
      styleOf(screen.getByRole('button')).backgroundColor,
      styleOf(screen.getByText('Post')).color,
      styledWith(screen.getByText('Answered'), 'backgroundColor'),
    ];
    expect(drawn.map(processColor)).toEqual([fern, onFill, `${amber}1a`].map(processColor));
  }
});

it('raises the chosen segment in both themes, and limits how far its text grows', () => {
  render(<Segments options={[{ value: 'all', label: 'All' }]} value="all" onChange={jest.fn()} />);
  const lightness = (element) =>
    (Number(processColor(styledWith(element, 'backgroundColor'))) >> 8) & 0xff;
  for (const scheme of ['light', 'dark']) {
    act(() => colorScheme.set(scheme));
    const label = screen.getByText('All');
    const track = nearest(label, (node) => node.props.role === 'tablist');
    expect(lightness(label)).toBeGreaterThan(lightness(track));
    expect(label.props.maxFontSizeMultiplier).toBe(1.3);
  }
});

it("answers a tap with the system's own touch feedback", () => {
  render(<Button label="Post" onPress={jest.fn()} />);
  fireEvent.press(screen.getByRole('button'));
  expect(impactAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

describe('a double tap', () => {
  let time = 0;
  const tap = (name, { after, at = 100 }) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: at, pageY: 500, timestamp: (time += after) },
    });

  it('does not reach what its first tap put under the finger', () => {
    const finish = jest.fn();
    const { rerender } = render(<Button label="Next" onPress={jest.fn()} />);
    tap('Next', { after: 1000 });
    rerender(<Button label="Finish" onPress={finish} />);
    tap('Finish', { after: 180, at: 108 });
    expect(finish).not.toHaveBeenCalled();
    tap('Finish', { after: 250 });
    expect(finish).toHaveBeenCalledTimes(1);
  });

  it('counts twice on one control, and a quick tap elsewhere counts too', () => {
    const [like, share] = [jest.fn(), jest.fn()];
    render(
      <>
        <Touchable aria-label="Like" onPress={like} />
        <Touchable aria-label="Share" onPress={share} />
      </>,
    );
    tap('Like', { after: 1000 });
    tap('Like', { after: 120 });
    tap('Share', { after: 120, at: 150 });
    expect([like.mock.calls.length, share.mock.calls.length]).toEqual([2, 1]);
  });
});

it("gives a tab a role that the phone's screen reader knows", () => {
  render(<Touchable role="tab" aria-label="Stream" aria-selected onPress={jest.fn()} />);
  expect(screen.getByRole(isIos ? 'button' : 'tab', { selected: true })).toBeOnTheScreen();
});

it("speaks a field's problem once, when it appears", () => {
  const { rerender } = render(<Field label="Name" value="" />);
  rerender(<Field label="Name" value="R" problem="Too short." />);
  rerender(<Field label="Name" value="S" problem="Too short." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too short.']]);
});

it('ends a tall sheet above the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ height: 300 }));
  render(
    <Sheet tall title="Choose" onClose={jest.fn()}>
      <AppText>Heron</AppText>
    </Sheet>,
  );
  expect(styledWith(screen.getByText('Heron'), 'paddingBottom')).toBe(312);
});

it('scrolls to a field that the keyboard hides, where the system does not', () => {
  const field = { measureLayout: (_content, report) => report(0, 300, 200, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll testID="form" />);
  const form = screen.getByTestId('form');
  form.props.innerViewRef.current = {};
  const { scrollTo } = nearest(form, (node) => node.instance?.scrollTo).instance;
  const resize = (height) => fireEvent(form, 'layout', { nativeEvent: { layout: { height } } });

  resize(600);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(350);
  expect(scrollTo.mock.calls).toEqual(isIos ? [[{ y: 90 }]] : []);
});
