import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SINK_FIELD} from 'common/ReadingInput/readingState';
import {ReadingSink} from 'common/ReadingInput/ReadingSink';
import {useReadingController} from 'common/ReadingInput/useReadingController';
import {renderWithProviders} from '../../support/renderApp';

test('takes the idle focus on Android only', async () => {
  let controller;
  function Subject() {
    controller = useReadingController({fields: [], isLaserMode: true});
    return <ReadingSink controller={controller} />;
  }
  await renderWithProviders(<Subject />);

  await act(() => new Promise(resolve => setTimeout(resolve, 450)));

  expect(controller.getState().activeField).toBe(
    Platform.select({android: SINK_FIELD, ios: null}),
  );
});
