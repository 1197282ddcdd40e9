import { sizes, spacing } from './tokens';

/** A generous average for the label font at its regular size, in points. */
const CHARACTER_WIDTH = 8;
const MIN_LABEL_SCALE = 0.86;
const LABEL_SCALE_STEP = 0.02;

interface SegmentLayout {
  /** The factor for the font size of every label. */
  labelScale: number;
  /** Each segment's share of the track. Rounded down, so that a full row never wraps. */
  widthPercents: number[];
}

function estimateWidths(labels: string[], labelScale: number): number[] {
  return labels.map((label) =>
    Math.max(sizes.touchTarget, label.length * CHARACTER_WIDTH * labelScale + spacing.md),
  );
}

function toPercent(fraction: number): number {
  return Math.floor(fraction * 1000) / 10;
}

/** Returns equal widths if they fit one row, else widths in proportion to the labels, else null. */
function fitInOneRow(widths: number[], trackWidth: number): number[] | null {
  if (Math.max(...widths) * widths.length <= trackWidth) {
    return widths.map(() => toPercent(1 / widths.length));
  }
  const totalWidth = widths.reduce((total, width) => total + width, 0);
  return totalWidth <= trackWidth ? widths.map((width) => toPercent(width / totalWidth)) : null;
}

/** Keeps the segments in one row if slightly smaller labels allow it, and else evens the rows. */
export function getSegmentLayout(
  labels: string[],
  trackWidth: number,
  fontScale: number,
): SegmentLayout {
  const minScale = fontScale * MIN_LABEL_SCALE;
  for (let labelScale = fontScale; labelScale >= minScale; labelScale -= LABEL_SCALE_STEP) {
    const widthPercents = fitInOneRow(estimateWidths(labels, labelScale), trackWidth);
    if (widthPercents) return { labelScale, widthPercents };
  }

  const maxWidth = Math.max(...estimateWidths(labels, minScale));
  const fittingCount = Math.max(1, Math.floor(trackWidth / maxWidth));
  const rowCount = Math.ceil(labels.length / fittingCount);
  const columnCount = Math.ceil(labels.length / rowCount);
  return {
    labelScale: Math.max(1, minScale),
    widthPercents: labels.map(() => toPercent(1 / columnCount)),
  };
}
