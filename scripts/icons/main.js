import fs from 'node:fs';
import path from 'node:path';
import { renderPositionArrows } from './positionArrow';
import { renderIcon } from './renderIcon';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Beifahrer/Images.xcassets';
const SPLASH_ICON_SIZE = 120;
const ABOUT_ICON_SIZE_PX = 216;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// Resource type, resource name, variant, size in dp.
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 'rounded', 48],
  ['mipmap', 'ic_launcher_round', 'circle', 48],
  ['mipmap', 'ic_launcher_foreground', 'adaptive', 108],
  ['drawable', 'ic_notification', 'notification', 24],
  ['drawable', 'splash_icon', 'rounded', SPLASH_ICON_SIZE],
];

const IOS_APP_ICON_SLOTS = [
  { idiom: 'iphone', sizesPt: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizesPt: [20, 29, 40, 76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizesPt: [1024], scales: [1] },
];

function writeFile(filePath, contents) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
}

function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, variant, sizeDp] of ANDROID_IMAGES) {
      writeFile(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        renderIcon(variant, sizeDp * scale),
      );
    }
  }
}

function writeIosImageSet(setName, variant, entries) {
  const directory = `${IOS_ASSET_DIRECTORY}/${setName}`;
  const images = [];
  for (const { sizePx, ...attributes } of entries) {
    const filename = `icon-${sizePx}.png`;
    writeFile(`${directory}/${filename}`, renderIcon(variant, sizePx));
    images.push({ filename, ...attributes });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function writeIosImages() {
  const appIcons = IOS_APP_ICON_SLOTS.flatMap(({ idiom, sizesPt, scales }) =>
    sizesPt.flatMap(sizePt =>
      scales.map(scale => ({
        idiom,
        scale: `${scale}x`,
        size: `${sizePt}x${sizePt}`,
        sizePx: sizePt * scale,
      })),
    ),
  );
  const splashIcons = [1, 2, 3].map(scale => ({
    idiom: 'universal',
    scale: `${scale}x`,
    sizePx: SPLASH_ICON_SIZE * scale,
  }));
  writeIosImageSet('AppIcon.appiconset', 'square', appIcons);
  writeIosImageSet('SplashIcon.imageset', 'rounded', splashIcons);
}

writeAndroidImages();
writeIosImages();
writeFile(
  'src/assets/icon/icon.png',
  renderIcon('rounded', ABOUT_ICON_SIZE_PX),
);
for (const { filePath, png } of renderPositionArrows()) {
  writeFile(filePath, png);
}
