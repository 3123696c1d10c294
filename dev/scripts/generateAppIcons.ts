// Renders assets/app-icon.svg as the launcher icons and launch logos of both platforms.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ICON_SVG = readFileSync(path.join(ROOT_DIRECTORY, 'assets/app-icon.svg'), 'utf8');
const ROUNDED_SVG = ICON_SVG.replace('<rect ', '<rect rx="230" ');
/** An adaptive icon is 108 dp, of which launchers show the central 72 dp. Its background is a colour. */
const FOREGROUND_SVG = ICON_SVG.replace(/<rect [^>]+>/, '').replace(
  'viewBox="0 0 1024 1024"',
  'viewBox="-256 -256 1536 1536"',
);

const SCALE_BY_ANDROID_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZE_PX = 1024;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
const LAUNCH_LOGO_SIZE_DP = 96;

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

/** Android tints a themed icon by its alpha channel, so the dark ink becomes a cut-out of the note. */
async function renderMonochromeIcon(sizePx: number): Promise<Sharp> {
  const alphaChannel = await renderSvg(FOREGROUND_SVG, sizePx)
    .flatten({ background: 'black' })
    .extractChannel('red')
    .png()
    .toBuffer();
  return sharp({
    create: { width: sizePx, height: sizePx, channels: 3, background: 'black' },
  }).joinChannel(alphaChannel);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_ANDROID_DENSITY)) {
    const imagesByName = {
      ic_launcher: renderSvg(ROUNDED_SVG, LEGACY_ICON_SIZE_DP * scale),
      ic_launcher_foreground: renderSvg(FOREGROUND_SVG, ADAPTIVE_ICON_SIZE_DP * scale),
      ic_launcher_monochrome: await renderMonochromeIcon(ADAPTIVE_ICON_SIZE_DP * scale),
      launch_logo: renderSvg(ROUNDED_SVG, LAUNCH_LOGO_SIZE_DP * scale),
    };
    for (const [name, image] of Object.entries(imagesByName)) {
      await writePng(image, `android/app/src/main/res/mipmap-${density}/${name}.png`);
    }
  }
}

async function writeIosIcons(): Promise<void> {
  const catalogDirectory = 'ios/Inkhall/Images.xcassets';
  // Xcode derives every other size. The App Store refuses an alpha channel.
  await writePng(
    renderSvg(ICON_SVG, IOS_ICON_SIZE_PX).removeAlpha(),
    `${catalogDirectory}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderSvg(ROUNDED_SVG, LAUNCH_LOGO_SIZE_DP * scale),
      `${catalogDirectory}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}

Promise.all([writeAndroidIcons(), writeIosIcons()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
