import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, StatusBar, StyleSheet } from 'react-native';

import { Sheet } from '@/shared/ui/components/Sheet';
import { Select } from '@/shared/ui/forms/Select';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const OPTIONS = [
  { value: 'floating', label: 'Floating' },
  { value: 'fixed', label: 'Fixed' },
];

async function showSelect({ screenReader }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(screenReader);
  const onChange = jest.fn();
  render(<Select label="Rate type" options={OPTIONS} value="floating" onChange={onChange} />);
  await act(async () => {});
  fireEvent.press(screen.getByLabelText('Rate type: Floating'));
  return onChange;
}

const viewsAround = ({ parent }) =>
  parent ? [...(typeof parent.type === 'string' ? [parent] : []), ...viewsAround(parent)] : [];

test('with a screen reader, no accessible view hides an option, and one can be picked', async () => {
  const onChange = await showSelect({ screenReader: true });
  expect(screen.getByRole('radio', { name: 'Floating' })).toBeChecked();
  const option = screen.getByRole('radio', { name: 'Fixed' });
  expect(viewsAround(option).filter(({ props }) => props.accessible)).toHaveLength(0);

  fireEvent.press(option);
  expect(onChange).toHaveBeenCalledWith('fixed');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the dropdown opens right below its field, also under Android’s status bar', async () => {
  await showSelect({ screenReader: false });
  const styles = viewsAround(await screen.findByLabelText('Fixed')).map(
    ({ props }) => StyleSheet.flatten(props.style) ?? {},
  );
  const top = styles.reduce(
    (sum, style) => sum + (style.paddingTop ?? 0) + (style.transform?.[0].translateY ?? 0),
    0,
  );
  expect(Boolean(StatusBar.currentHeight)).toBe(Platform.OS === 'android');
  // The field is at 100 and is 48 high.
  expect(top).toBe(150);
});

test('a sheet turns with the phone', () => {
  render(<Sheet visible title="Title" onClose={() => {}} />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});
