import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { NativeVideoPlayer } from '../../../src/platform/native/NativeVideoPlayer';

jest.mock('react-native-video', () => ({ Video: 'Video' }));

function renderPlayer(props = {}) {
  const video = { seek: jest.fn(), getCurrentPosition: async () => 1.5 };
  const ref = createRef();
  render(
    <NativeVideoPlayer
      ref={ref}
      path="/videos/a.mp4"
      isPlaying={false}
      rate={1}
      {...props}
    />,
    { createNodeMock: () => video },
  );
  return { video, player: ref.current };
}

test.each([
  ['android', 0.033],
  ['ios', 0.035],
])('on %s the frame at 33.367 ms is sought at %d s', (system, expected) => {
  const { video, player } = renderPlayer();
  jest.replaceProperty(Platform, 'OS', system);

  player.showFrame(33.367);

  expect(video.seek).toHaveBeenCalledWith(expected, 0);
});

test('the position is in milliseconds', async () => {
  expect(await renderPlayer().player.getPositionMs()).toBe(1_500);
});

test('a rate that changes during a pause is held back', () => {
  renderPlayer();

  screen.rerender(
    <NativeVideoPlayer path="/videos/a.mp4" isPlaying={false} rate={0.5} />,
  );

  expect(screen.root.props.rate).toBe(1);
});

test('the duration is in milliseconds', () => {
  const onLoad = jest.fn();
  renderPlayer({ onLoad });

  fireEvent(screen.root, 'load', { duration: 12.5 });

  expect(onLoad).toHaveBeenCalledWith(12_500);
});

test('an error of the player is reported', () => {
  const onError = jest.fn();
  renderPlayer({ onError });

  fireEvent(screen.root, 'error', { error: { errorCode: '23003' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
