import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Menu } from './Menu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: 'MenuView' }));

const onDelete = jest.fn();

beforeEach(() => {
  const actions = [
    { id: 'name', label: 'Name', isSelected: true, onSelect: jest.fn() },
    { id: 'delete', label: 'Delete', isDestructive: true, onSelect: onDelete },
  ];
  render(
    <Menu accessibilityLabel="More" actions={actions}>
      <Text>…</Text>
    </Menu>,
  );
});

test('the anchor is a labelled button', () => {
  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('only a selectable action has a state', () => {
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
  fireEvent(screen.root, 'pressAction', { nativeEvent: { event: 'delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
