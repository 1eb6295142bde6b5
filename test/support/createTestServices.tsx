import { Platform, View } from 'react-native';

import type { Services } from '@app/services/Services';
import type { Inventory } from '@data/inventory/Inventory';
import { createFakes } from '@dev/fakes/createFakes';
import { FakePdfPrinter } from '@dev/fakes/FakePdfPrinter';
import { FakePicker, FakeSharing } from '@dev/fakes/FakePickers';
import { createMemoryStore } from '@dev/fakes/FakeStorage';
import { createFakeViews } from '@dev/fakes/views/createFakeViews';
import { createNodeArchiver } from '@dev/files/nodeArchiver';
import type { NodeFileStore } from '@dev/files/nodeFileStore';

import { createJpeg, createSourceFile } from './testInventory';

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns fake devices around the real database and files of `inventory`. */
export function createTestServices(inventory: Inventory) {
  const { database, files, imageResizer, locale } = inventory;
  const fakes = createFakes(createMemoryStore(), {
    getPreviewUri: () => 'camera:',
    takePhoto: async () =>
      createSourceFile(files, 'camera.jpg', await createJpeg()),
  });
  const views: Services['views'] = {
    ...createFakeViews(fakes.camera),
    HtmlView: ({ accessibilityLabel }) => (
      <View accessible role="img" aria-label={accessibilityLabel} />
    ),
    PdfView: props => <View testID="pdf-view" {...props} />,
  };
  const config: Services['config'] = {
    // axios rejects this protocol without a request. A test with a server sets its address.
    apiUrl: 'offline://server',
    linkDomain: null,
  };
  return {
    ...fakes,
    platform: Platform.OS as Services['platform'],
    locale,
    regionCurrency: 'USD',
    config,
    openDatabase: async () => database,
    files,
    archiver: createNodeArchiver(files as NodeFileStore),
    imageResizer,
    imageAnalyzer: { measureTopLuminance: async () => 1 },
    photoLibrary: new FakePicker(),
    documentPicker: new FakePicker(),
    sharing: new FakeSharing(),
    pdfPrinter: new FakePdfPrinter(),
    views,
  } satisfies Services;
}
