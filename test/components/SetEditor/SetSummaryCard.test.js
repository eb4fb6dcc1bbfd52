import {screen} from '@testing-library/react-native';
import {SetSummaryCard} from 'components/SetEditor/SetSummaryCard';
import {openingSchema} from 'domain/schemas';
import {renderWithProviders} from '../../support/renderApp';

const PROJECT = {
  units: 'mm',
  gapSide: 15,
  gapTop: 20,
  gapBottom: 30,
  tolDiff: 5,
  tolDiag: 5,
};
const OPENING = openingSchema.parse({
  label: 'W1',
  type: 'window',
  wTop: 1230,
  hLeft: 1550,
});

function renderCard(props) {
  return renderWithProviders(
    <SetSummaryCard
      project={PROJECT}
      opening={OPENING}
      onPress={jest.fn()}
      {...props}
    />,
  );
}

test('the card says by how much the set exceeds the frame', async () => {
  const elements = [{width: 1200, height: 1510, bottomOffset: 0}];

  await renderCard({windowSet: {name: 'Bay', elements}});

  expect(screen.getByText('Set is 10 mm too high')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with isReadOnly %s there are %i Add set buttons',
  async (isReadOnly, buttonCount) => {
    await renderCard({windowSet: null, isReadOnly});

    expect(screen.queryAllByRole('button', {name: 'Add set'})).toHaveLength(
      buttonCount,
    );
  },
);
