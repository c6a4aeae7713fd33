import type { GlyphDefinition } from './types';

const PAIYANNOI = 'M131 404 O131 480 360 C235 404 310 455 342 548 C400 551 430 530 430 475 V25';

export const SIGN_DEFINITIONS: Record<string, GlyphDefinition> = {
  ฯ: {
    firstLoop: 'anticlockwise',
    paths: [PAIYANNOI],
  },
  'ฺ': {
    firstLoop: null,
    paths: ['M-117 -108 O-117 -114 360'],
    disputedStrokeIndices: [0],
  },
  '฿': {
    firstLoop: null,
    paths: [
      `M126 37 V663 H285 C405 663 465 620 465 522 C465 425 405 370 285 370 H126 H295
       C425 370 494 315 494 205 C494 92 425 37 295 37 H126`,
      'M284 752 V663',
      'M284 37 V-62',
    ],
    disputedStrokeIndices: [0, 1, 2],
  },
  ๆ: {
    firstLoop: 'clockwise',
    paths: [
      `M124 320 O198 320 -360 C124 430 140 515 222 551 L308 492 L388 551
       C450 535 485 485 485 410 V-225`,
    ],
  },
  '็': {
    firstLoop: 'clockwise',
    paths: [
      `M-178 714 O-178 767 -360 C-235 714 -285 745 -324 785 C-353 770 -378 749 -398 722
       C-428 745 -444 775 -444 812 C-444 870 -400 903 -340 903 H-240
       C-172 903 -138 945 -134 1010`,
    ],
  },
  '่': {
    firstLoop: null,
    paths: ['M-115 885 V707'],
  },
  '้': {
    firstLoop: 'clockwise',
    paths: ['M-213 855 O-269 875 -360 C-233 799 -270 745 -330 710 C-160 710 -30 780 -8 925'],
  },
  '๊': {
    firstLoop: 'clockwise',
    paths: [
      `M-428 766 O-373 766 -360 C-428 840 -405 895 -343 917 L-282 873 L-220 917
       C-175 905 -151 872 -151 828 C-151 780 -172 742 -205 714 C-90 725 -32 800 -30 915`,
    ],
  },
  '๋': {
    firstLoop: null,
    paths: ['M-115 899 V707', 'M-220 803 H-10'],
    disputedStrokeIndices: [0, 1],
  },
  '์': {
    firstLoop: 'clockwise',
    paths: ['M-257 820 O-212 775 -360 C-225 852 -180 868 -130 885 C-75 904 -42 920 -37 958'],
  },
  'ํ': {
    firstLoop: null,
    paths: ['M-121 870 O-121 781 360'],
    disputedStrokeIndices: [0],
  },
  '๎': {
    firstLoop: null,
    paths: [
      `M-60 965 C-140 985 -203 965 -203 910 C-203 870 -165 845 -118 836
       C-200 850 -269 825 -269 768 C-269 712 -205 695 -140 713`,
    ],
  },
  '๏': {
    firstLoop: null,
    paths: ['M310 467 O310 241 360', 'M310 362 O310 241 360'],
    disputedStrokeIndices: [0, 1],
  },
  '๚': {
    firstLoop: 'anticlockwise',
    paths: [PAIYANNOI, 'M430 405 C495 430 545 485 565 548 C622 551 651 530 651 475 V25'],
  },
  '๛': {
    firstLoop: 'anticlockwise',
    paths: [
      `M361 236 O306 268 360 C385 277 396 305 396 345 C396 425 350 477 272 477
       C170 477 110 395 110 270 C110 140 185 55 302 55 C440 55 530 170 535 385 L628 200 L698 352
       L768 214 L836 340 L888 260 H962`,
    ],
  },
};
