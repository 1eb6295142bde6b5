import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { parse } from 'plist';

type XmlChildName =
  | 'action'
  | 'activity'
  | 'activity-alias'
  | 'application'
  | 'cloud-backup'
  | 'data'
  | 'data-extraction-rules'
  | 'device-transfer'
  | 'full-backup-content'
  | 'intent-filter'
  | 'manifest'
  | 'uses-feature'
  | 'uses-permission';
type XmlAttributeName = 'allowBackup' | 'name' | 'node' | 'permission';
type XmlElement = {
  [Name in XmlChildName]: [XmlElement, ...XmlElement[]];
} & Record<XmlAttributeName, string>;

function readPlist(fileName: string): Record<string, unknown> {
  return parse(readFileSync(`ios/Holdall/${fileName}`, 'utf8')) as Record<
    string,
    unknown
  >;
}

function readAndroidXml(filePath: string): XmlElement {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readFileSync(`android/app/src/main/${filePath}`, 'utf8'));
}

describe('iOS', () => {
  const info = readPlist('Info.plist');
  const project = readFileSync('ios/Holdall.xcodeproj/project.pbxproj', 'utf8');

  test.each([
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s', key => {
    expect(info[key]).toMatch(/^Holdall .+\.$/);
  });

  test('has no background location', () => {
    expect(
      Object.keys(info).filter(key =>
        /LocationAlways|BackgroundModes/.test(key),
      ),
    ).toEqual([]);
  });

  test('opens holdall:// links', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['holdall'] },
    ]);
  });

  test('declares a compiled scene delegate, which iOS 27 requires', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
    expect(project).toContain('/* SceneDelegate.swift in Sources */,');
  });

  test('does not require NFC hardware', () => {
    expect(info.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  test('registers the icon font that the package ships', () => {
    const [fontName] = info.UIAppFonts as string[];

    expect(
      existsSync(
        `node_modules/@react-native-vector-icons/material-design-icons/fonts/${fontName}`,
      ),
    ).toBe(true);
  });

  test('is entitled to tag sessions and universal links', () => {
    expect(readPlist('Holdall.entitlements')).toEqual({
      'com.apple.developer.associated-domains': [
        'applinks:$(HOLDALL_LINK_DOMAIN)',
      ],
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  test.each([
    'CODE_SIGN_ENTITLEMENTS = Holdall/Holdall.entitlements;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.holdall;',
  ])('both configurations set %s', setting => {
    expect(project.split(setting).length - 1).toBe(2);
  });

  test('declares no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  const [manifest] = readAndroidXml('AndroidManifest.xml').manifest;
  const [application] = manifest.application;
  const [activity] = application.activity;
  const [nfcAlias] = application['activity-alias'];
  const THING_LINKS = [
    { scheme: 'holdall' },
    { scheme: 'https', host: '${linkDomain}', pathPrefix: '/thing/' },
  ];

  function getFilterData(component: XmlElement, action: string): XmlElement[] {
    return component['intent-filter']
      .filter(filter => filter.action[0].name === action)
      .flatMap(filter => filter.data);
  }

  test('requests only these permissions, and no background location', () => {
    const permissions = manifest['uses-permission'].filter(
      ({ node }) => node !== 'remove',
    );

    expect(permissions.map(({ name }) => name.split('.').pop())).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'NFC',
      'POST_NOTIFICATIONS',
      'BILLING',
    ]);
  });

  test.each(['nfc', 'camera', 'location.gps'])(
    'does not require %s hardware',
    feature => {
      expect(manifest['uses-feature']).toContainEqual({
        name: `android.hardware.${feature}`,
        required: 'false',
      });
    },
  );

  test('opens both kinds of link from any app', () => {
    expect(getFilterData(activity, 'android.intent.action.VIEW')).toEqual(
      THING_LINKS,
    );
    expect(activity.permission).toBeUndefined();
  });

  test('receives both kinds of tag on an alias that requires DISPATCH_NFC_MESSAGE', () => {
    expect(
      getFilterData(nfcAlias, 'android.nfc.action.NDEF_DISCOVERED'),
    ).toEqual(THING_LINKS);
    expect(nfcAlias).toMatchObject({
      permission: 'android.permission.DISPATCH_NFC_MESSAGE',
      targetActivity: activity.name,
    });
  });

  test('every backup holds the database and the attachments only', () => {
    const [legacyRules] = readAndroidXml('res/xml/backup_rules.xml')[
      'full-backup-content'
    ];
    const [rules] = readAndroidXml('res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];
    const expected = {
      include: [
        { domain: 'database', path: '.' },
        { domain: 'file', path: 'attachments' },
      ],
    };

    expect(application.allowBackup).toBe('true');
    expect([
      legacyRules,
      ...rules['cloud-backup'],
      ...rules['device-transfer'],
    ]).toEqual([expected, expected, expected]);
  });
});
