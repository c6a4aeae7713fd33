const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');
const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)}\u00A0KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)}\u00A0MB`;
}

/** Builds an accessibility label from a control's texts, in visible order, skipping absent ones. */
export function joinLabels(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}
