import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '@test/native/platform';

import { Menu } from './Menu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: 'MenuView' }));

const onDelete = jest.fn();

function renderMenu(platform: 'ios' | 'android' = 'ios'): void {
  setPlatform(platform);
  const actions = [
    { id: 'name', label: 'Name', isSelected: true, onSelect: jest.fn() },
    { id: 'delete', label: 'Delete', isDestructive: true, onSelect: onDelete },
  ];
  render(
    <Menu accessibilityLabel="More" actions={actions}>
      <Text>…</Text>
    </Menu>,
  );
}

test.each([
  ['ios', 'MenuView'],
  ['android', 'View'],
] as const)('on %s the labelled button is the %s', (platform, expected) => {
  renderMenu(platform);

  expect(screen.getByRole('button', { name: 'More' }).type).toBe(expected);
});

test('only a selectable action has a state', () => {
  renderMenu();

  expect(screen.root.props.actions).toEqual([
    {
      id: 'name',
      title: 'Name',
      state: 'on',
      attributes: { destructive: false },
    },
    { id: 'delete', title: 'Delete', attributes: { destructive: true } },
  ]);
});

test('runs the chosen action', () => {
  renderMenu();

  fireEvent(screen.root, 'pressAction', { nativeEvent: { event: 'delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
