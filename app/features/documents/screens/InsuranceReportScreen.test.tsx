import { fireEvent, screen } from '@testing-library/react-native';

import { addAttachments } from '@data/attachments/attachmentRepository';
import { getThumbnailName } from '@data/records/attachment';
import { getPageTexts } from '@test/support/documents';
import { typeText } from '@test/support/editor';
import { createPhoneWithThing } from '@test/support/phoneWithThing';
import { pressControl, renderApp } from '@test/support/renderApp';
import {
  addThing,
  createPhotoDraft,
  createTestInventory,
} from '@test/support/testInventory';

async function openReport() {
  const inventory = await createTestInventory();
  const violin = await addThing(inventory, 'Violin', { value: '1400' });
  const photo = await createPhotoDraft(inventory);
  await addAttachments(inventory, violin.id, [photo]);
  await addThing(inventory, 'Vase');
  return {
    ...(await renderApp({ inventory, route: ['InsuranceReport'] })),
    photo,
  };
}

test('a missing value can be entered from the report', async () => {
  await openReport();
  await pressControl('No value, 1 Thing');
  await pressControl(/^Vase/);
  await typeText('Value', '50');

  await pressControl('Save');
  await pressControl('Close');

  expect(await screen.findByText('$1,450')).toBeOnTheScreen();
  expect(screen.getByText('Every Thing has a value')).toBeOnTheScreen();
});

test('the policyholder goes on the cover', async () => {
  const { services } = await openReport();
  await typeText('Policyholder', 'Sam Rivera');

  await pressControl('Create PDF');

  await screen.findByRole('button', { name: 'Share' });
  expect(getPageTexts(services.pdfPrinter.documents[0]!)[0]).toContain(
    'Policyholder Sam Rivera',
  );
});

test('a photo that cannot be loaded asks before the report goes without it', async () => {
  const { inventory, services, photo } = await openReport();
  await inventory.files.removeFile(getThumbnailName(photo));
  await pressControl('Create PDF');
  await screen.findByText('1 photo couldn’t be loaded');
  expect(services.pdfPrinter.documents).toEqual([]);

  await pressControl('Continue without');

  expect(
    await screen.findByRole('button', { name: 'Share' }),
  ).toBeOnTheScreen();
});

test('an empty inventory has nothing to report', async () => {
  await renderApp({ route: ['InsuranceReport'] });

  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
});

test('asks before closing drops the text of the cover', async () => {
  const { inventory } = await createPhoneWithThing('Drill');
  await renderApp({ inventory, route: ['InsuranceReport'] });
  fireEvent.changeText(await screen.findByLabelText('Policyholder'), 'Sam');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
