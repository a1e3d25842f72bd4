import fs from 'node:fs';
import path from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {LANGUAGES} from '../../core/messages/Language';

const read = file => fs.readFileSync(file, 'utf8');
const filesIn = folder =>
  fs.readdirSync(folder, {recursive: true}).map(name => `${folder}/${name}`);
const FONTS = fs
  .readdirSync('assets/fonts')
  .filter(name => name.endsWith('.ttf'));

describe('iOS', () => {
  const info = plist.parse(read('ios/Beatroam/Info.plist'));
  const {objects} = xcode
    .project('ios/Beatroam.xcodeproj/project.pbxproj')
    .parseSync().hash.project;
  const built = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
    .flatMap(phase => Object.values(objects[phase])[0].files)
    .map(({value}) => objects.PBXBuildFile[value].fileRef)
    .flatMap(
      id => objects.PBXVariantGroup[id]?.children.map(({value}) => value) ?? id,
    )
    .map(id =>
      path.join('ios', objects.PBXFileReference[id].path.replaceAll('"', '')),
    );

  test('the target builds exactly the sources, resources and fonts on disk', () => {
    expect(built.sort()).toEqual(
      [
        ...FONTS.map(name => `assets/fonts/${name}`),
        ...filesIn('ios/Beatroam').filter(file =>
          /\.(swift|storyboard|strings|xcassets|xcprivacy)$/.test(file),
        ),
      ].sort(),
    );
    expect(info.UIAppFonts.sort()).toEqual([
      ...FONTS,
      'MaterialDesignIcons.ttf',
    ]);
  });

  test('every language is listed and has every permission text', () => {
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
    const keys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    const textsIn = language =>
      Object.fromEntries(
        [
          ...read(`ios/Beatroam/${language}.lproj/InfoPlist.strings`).matchAll(
            /^"(\w+)" = "([^"]+)";$/gm,
          ),
        ].map(line => line.slice(1)),
      );
    expect(info).toMatchObject(textsIn('en'));
    for (const language of LANGUAGES) {
      expect(Object.keys(textsIn(language))).toEqual(keys);
    }
  });

  test('the icon, launch screen and privacy manifest are as the App Store wants them', async () => {
    expect(
      await sharp(
        'ios/Beatroam/Images.xcassets/AppIcon.appiconset/icon.png',
      ).metadata(),
    ).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
    expect(
      XMLValidator.validate(read('ios/Beatroam/LaunchScreen.storyboard')),
    ).toBe(true);
    expect(
      plist.parse(read('ios/Beatroam/PrivacyInfo.xcprivacy')),
    ).toMatchObject({NSPrivacyTracking: false});
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const files = filesIn(MAIN);
  const xmlTexts = files.filter(file => file.endsWith('.xml')).map(read);
  const parse = file =>
    new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
    }).parse(read(`${MAIN}/${file}`));

  test('every XML file holds, and names only resources that exist', () => {
    expect(
      xmlTexts.filter(text => XMLValidator.validate(text) !== true),
    ).toEqual([]);
    const pairs = (text, pattern) =>
      [...text.matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);
    const defined = [
      ...pairs(files.join(), /res\/([a-z]+)[\w-]*\/(\w+)\./g),
      ...pairs(xmlTexts.join(), /<(color|string|style) name="(\w+)"/g),
    ];
    // AppCompat brings those that start with abc_.
    const used = pairs(xmlTexts.join(), /@([a-z]+)\/(?!abc_)(\w+)/g);
    expect(used).toContain('font/inter_black');
    expect(used.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('it asks for no more than it needs', () => {
    const asked = parse('AndroidManifest.xml')
      .manifest['uses-permission'].filter(({node}) => node !== 'remove')
      .map(({name}) => name.replace('android.permission.', ''));
    expect(asked).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('every language and font is listed', () => {
    const {locale} = parse('res/xml/locales_config.xml')['locale-config'];
    expect(locale.map(({name}) => name)).toEqual(LANGUAGES);
    expect(parse('res/font/inter.xml')['font-family'].font).toHaveLength(
      FONTS.length,
    );
  });
});
