import { fromUint8Array } from 'js-base64';

const CSS_URL_PATTERN = /url\("(.+?)"\)/;

// An SVG image cannot load resources, so each font is embedded in its rule.
async function serializeRule(rule) {
  if (!(rule instanceof CSSFontFaceRule)) {
    return rule.cssText;
  }
  const response = await fetch(CSS_URL_PATTERN.exec(rule.cssText)[1]);
  const base64 = fromUint8Array(new Uint8Array(await response.arrayBuffer()));
  return rule.cssText.replace(
    CSS_URL_PATTERN,
    `url("data:font/ttf;base64,${base64}")`,
  );
}

async function createSvgImage(element) {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(serializeRule))).join('\n');
  const content = [style, element]
    .map(node => new XMLSerializer().serializeToString(node))
    .join('');
  const size = `width="${element.offsetWidth}" height="${element.offsetHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/** Resolves to a PNG blob of the DOM `element`, scaled to the given size. */
export async function renderElementToPng(element, widthPx, heightPx) {
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const image = await createSvgImage(element);
  canvas.getContext('2d').drawImage(image, 0, 0, widthPx, heightPx);
  return canvas.convertToBlob({ type: 'image/png' });
}
