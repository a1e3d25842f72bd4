// Writes the icons, splash pictures and Android fonts from assets/.
import {copyFile, mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {DARK_THEME, LIGHT_THEME} from '../../src/styles/Theme';

const MARK = 'assets/brand/mark.svg';
const FONTS = 'assets/fonts';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Beatroam/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SPLASH_MARK = 128;

type Blend = [top: string, foot: string];
const ON_DARK: Blend = ['#9CBDFF', LIGHT_THEME.accent.solid];
const ON_LIGHT: Blend = [DARK_THEME.accent.solid, LIGHT_THEME.accent.text];
const INK: Blend = ['#17213A', DARK_THEME.page];

/** A square of one blend. `radius` is a share of its side. */
const tile = (size: number, [top, foot]: Blend, radius = 0): Sharp =>
  sharp(
    Buffer.from(`<svg width="${size}" height="${size}">
      <linearGradient id="blend" x2="0" y2="1">
        <stop stop-color="${top}"/><stop offset="1" stop-color="${foot}"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="${size * radius}" fill="url(#blend)"/>
    </svg>`),
  );

const clear = (size: number): Sharp =>
  tile(size, ['transparent', 'transparent']);

const withMark = async (
  ground: Sharp,
  size: number,
  blend: Blend,
): Promise<Sharp> => {
  const shape = await sharp(MARK).resize(size).toBuffer();
  const mark = await tile(size, blend)
    .composite([{input: shape, blend: 'dest-in'}])
    .toBuffer();
  return sharp(await ground.composite([{input: mark}]).toBuffer());
};

const save = async (file: string, picture: Sharp): Promise<void> => {
  await mkdir(path.dirname(file), {recursive: true});
  await picture.png({compressionLevel: 9}).toFile(file);
};

const renderIos = async (): Promise<void> => {
  // The App Store refuses an icon with an alpha channel.
  await save(
    `${IOS}/AppIcon.appiconset/icon.png`,
    (await withMark(tile(1024, INK), 760, ON_DARK)).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    const size = SPLASH_MARK * scale;
    for (const [name, blend] of Object.entries({
      light: ON_LIGHT,
      dark: ON_DARK,
    })) {
      await save(
        `${IOS}/SplashMark.imageset/${name}@${scale}x.png`,
        await withMark(clear(size), size, blend),
      );
    }
  }
};

const renderAndroid = async (): Promise<void> => {
  for (const [density, dp] of Object.entries(DENSITIES)) {
    // Android 7 has no adaptive icons.
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      await withMark(tile(48 * dp, INK, 0.22), 36 * dp, ON_DARK),
    );
    // A launcher may cut away all but the middle 66 dp.
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      await withMark(clear(108 * dp), 52 * dp, ON_DARK),
    );
    for (const [folder, blend] of Object.entries({
      drawable: ON_LIGHT,
      'drawable-night': ON_DARK,
    })) {
      await save(
        `${ANDROID}/${folder}-${density}/splash_mark.png`,
        await withMark(clear(288 * dp), SPLASH_MARK * dp, blend),
      );
    }
  }
};

/** A resource's name takes only small letters, digits and underscores. */
const copyAndroidFonts = async (): Promise<void> => {
  const fonts = (await readdir(FONTS)).filter(name => name.endsWith('.ttf'));
  for (const name of fonts) {
    const resource = name.toLowerCase().replace('-', '_');
    await copyFile(`${FONTS}/${name}`, `${ANDROID}/font/${resource}`);
  }
};

Promise.all([renderIos(), renderAndroid(), copyAndroidFonts()]);
