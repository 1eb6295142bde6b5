import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('shows the file at the width of the view', () => {
  render(<PdfView uri="file:///manual.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///manual.pdf' },
    fitPolicy: 0,
  });
});

test('reports a file that cannot be read', () => {
  const onError = jest.fn();
  const error = new Error('Load pdf failed');
  render(<PdfView uri="file:///manual.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', error);

  expect(onError).toHaveBeenCalledWith(error);
});
