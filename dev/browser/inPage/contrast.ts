import { listAncestors } from './elements';

/** `channels` are red, green and blue from 0 to 255. */
interface Color {
  channels: number[];
  alpha: number;
}

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const WHITE: Color = { channels: [255, 255, 255], alpha: 1 };

function parseColors(cssValue: string): Color[] {
  return [...cssValue.matchAll(/rgba?\(([^)]+)\)/g)].map(([, values = '']) => {
    const numbers = values.split(',').map(Number);
    return { channels: numbers.slice(0, 3), alpha: numbers[3] ?? 1 };
  });
}

function blendColors(top: Color, bottom: Color): Color {
  const channels = top.channels.map(
    (channel, index) => channel * top.alpha + (bottom.channels[index] ?? 0) * (1 - top.alpha),
  );
  return { channels, alpha: 1 };
}

function getLuminance({ channels }: Color): number {
  return channels.reduce((sum, channel, index) => {
    const ratio = channel / 255;
    const linear = ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
    return sum + linear * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

function getContrast(first: Color, second: Color): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function isAbsolute(element: Element): boolean {
  return getComputedStyle(element).position === 'absolute';
}

/** The ancestors of `element` and the earlier siblings that lie under its center, bottom first. */
function listLayers(element: Element): Element[] {
  const { x, y, width, height } = element.getBoundingClientRect();
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const isUnderCenter = (layer: Element) => {
    const { left, right, top, bottom } = layer.getBoundingClientRect();
    return left < centerX && centerX < right && top < centerY && centerY < bottom;
  };
  return listAncestors(element)
    .reverse()
    .flatMap((ancestor) => {
      const siblings = [...(ancestor.parentElement?.children ?? [])];
      const underlays = siblings
        .slice(0, siblings.indexOf(ancestor))
        .filter(
          (sibling) => isAbsolute(sibling) || (isAbsolute(ancestor) && sibling.matches('svg')),
        )
        .flatMap((sibling) => [sibling, ...sibling.querySelectorAll('*')]);
      return [...underlays.filter(isUnderCenter), ancestor];
    });
}

/** One color for each stop of a gradient, and none over a picture, whose color is unknown. */
function listBackgroundColors(element: Element): Color[] {
  return listLayers(element).reduce(
    (colorsBelow, layer) => {
      if (layer.matches('img, svg, video')) return [];
      const { backgroundColor, backgroundImage } = getComputedStyle(layer);
      return parseColors(backgroundImage === 'none' ? backgroundColor : backgroundImage).flatMap(
        (color) =>
          color.alpha === 1 ? [color] : colorsBelow.map((below) => blendColors(color, below)),
      );
    },
    [WHITE],
  );
}

/** The lowest WCAG contrast ratio between the text of `element` and its background. */
export function getTextContrast(element: Element): number {
  const [{ channels, alpha } = WHITE] = parseColors(getComputedStyle(element).color);
  const opacity = listAncestors(element).reduce(
    (product, ancestor) => product * Number(getComputedStyle(ancestor).opacity),
    alpha,
  );
  const contrasts = listBackgroundColors(element).map((background) =>
    getContrast(blendColors({ channels, alpha: opacity }, background), background),
  );
  return Math.min(...contrasts);
}
