import type { GlyphDefinition } from './types';

const SARA_AA = 'M73 435 C80 510 135 551 222 551 C315 551 369 500 369 415 V25';
const SARA_E = 'M120 95 O194 95 -360 V551';
const SARA_I = `
  M-105 702 C-220 738 -360 755 -485 742 C-465 820 -400 868 -308 868
  C-205 868 -132 805 -105 702`;
const SARA_II_STEM = 'M-105 942 V702';

export const VOWEL_DEFINITIONS: Record<string, GlyphDefinition> = {
  ะ: {
    firstLoop: 'anticlockwise',
    paths: [
      'M98 407 O150 459 360 C130 375 175 356 235 356 C345 356 418 430 429 542',
      'M98 102 O150 154 360 C130 70 175 51 235 51 C345 51 418 125 429 237',
    ],
  },
  'ั': {
    firstLoop: 'anticlockwise',
    paths: ['M-318 761 O-267 812 360 C-285 728 -240 707 -175 707 C-55 707 28 785 39 897'],
  },
  า: {
    firstLoop: null,
    paths: [SARA_AA],
  },
  ำ: {
    firstLoop: null,
    paths: ['M-121 870 O-121 781 360', SARA_AA],
    disputedStrokeIndices: [0],
  },
  'ิ': {
    firstLoop: null,
    paths: [SARA_I],
  },
  'ี': {
    firstLoop: null,
    paths: [SARA_I, SARA_II_STEM],
  },
  'ึ': {
    firstLoop: null,
    paths: [SARA_I, 'M-159 811 O-114 861 -360'],
    disputedStrokeIndices: [1],
  },
  'ื': {
    firstLoop: null,
    paths: [SARA_I, SARA_II_STEM, 'M-231 942 V856'],
  },
  'ุ': {
    firstLoop: 'clockwise',
    paths: ['M-114 -142 O-175 -142 -360 V-308'],
  },
  'ู': {
    firstLoop: 'clockwise',
    paths: [
      `M-271 -142 O-331 -142 -360 V-232 C-271 -280 -241 -305 -191 -305
       C-140 -305 -110 -280 -110 -232 V-84`,
    ],
  },
  เ: {
    firstLoop: 'clockwise',
    paths: [SARA_E],
  },
  แ: {
    firstLoop: 'clockwise',
    paths: [SARA_E, 'M389 95 O463 95 -360 V551'],
  },
  โ: {
    firstLoop: 'clockwise',
    paths: [
      `M180 95 O254 95 -360 V690 C180 765 100 810 2 832 C8 895 45 935 105 935
       C165 935 205 890 255 890 C290 890 308 912 315 942`,
    ],
  },
  ใ: {
    firstLoop: 'clockwise',
    paths: [
      `M182 95 O256 95 -360 V655 C182 740 235 780 235 850 C235 915 180 952 108 952
       C25 952 -34 895 -34 805 O31 805 360`,
    ],
  },
  ไ: {
    firstLoop: 'clockwise',
    paths: ['M194 95 O268 95 -360 V955 L15 750 C10 830 -5 905 -28 970'],
  },
  ๅ: {
    firstLoop: null,
    paths: ['M-119 435 C-112 510 -57 551 30 551 C123 551 177 500 177 415 V-225'],
  },
};
