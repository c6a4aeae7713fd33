import type { GlyphDefinition } from './types';

// Confusable letters share path fragments, so their templates differ only where the letters do.
const TOP_HEAD = 'M196 481 O122 481 -360';
const INNER_HEAD = 'M120 95 O194 95 -360';
const LEFT_STEM = 'V250 C120 312 158 356 220 370 C183 390 140 401 90 404 C110 495 178 551 275 551';
const RIGHT_ARCH = 'C395 551 463 485 463 380';
const OUTER_HEAD_ARCH = `
  M193 95 O119 95 360 V255 C193 312 215 354 266 370 C229 390 184 401 133 404
  C153 495 222 551 318 551 C433 551 498 485 498 380`;
const CURLED_HEAD = `
  M50 410 O120 410 -360 C50 500 105 553 188 553 C265 553 316 515 316 445
  C316 370 242 315 242 230`;
const NOTCHED_HEAD = `
  M53 360 O123 360 -360 C53 450 72 520 138 551 L202 497 L262 551 C310 540 335 500 335 445`;
const NOTCHED_HEAD_STEM = `${NOTCHED_HEAD} C335 360 256 300 256 210`;
const BOWED_STEM = 'C131 170 84 270 84 380';
const ROUND_ARCH = 'C84 488 160 551 285 551 C410 551 483 488 483 385 V25';
const ARCH_NOTCH = 'C84 465 120 530 190 551 L292 474 L392 551';
const NOTCHED_ARCH = `${ARCH_NOTCH} C455 533 491 480 491 395 V25`;
const KHO_KHWAI_BODY = `M246 364 O294 316 360 C180 298 131 190 131 25 ${BOWED_STEM} ${ROUND_ARCH}`;
const LO_LING_BODY = `
  M114 95 O188 95 -360 V230 C114 312 178 362 275 362 C390 362 464 290 464 160 V25 V400
  C464 495 392 551 278 551 C170 551 97 510 80 440`;
const BO_BAIMAI_BODY = `${TOP_HEAD} V140 C196 64 256 25 366 25 C476 25 536 64 536 140`;
const PHO_PHUNG_BODY = 'M112 481 O186 481 360 V25 L309 275 L506 25';
const PHO_PHAN_BODY = `${TOP_HEAD} V25 L400 545 L604 25`;

export const CONSONANT_DEFINITIONS: Record<string, GlyphDefinition> = {
  ก: {
    firstLoop: null,
    paths: [`M120 25 ${LEFT_STEM} ${RIGHT_ARCH} V25`],
  },
  ข: {
    firstLoop: 'clockwise',
    paths: [`${CURLED_HEAD} V130 C242 60 285 25 360 25 C435 25 478 60 478 130 V551`],
  },
  ฃ: {
    firstLoop: 'clockwise',
    paths: [`${NOTCHED_HEAD_STEM} V130 C256 60 298 25 373 25 C448 25 490 60 490 130 V551`],
  },
  ค: {
    firstLoop: 'anticlockwise',
    paths: [KHO_KHWAI_BODY],
  },
  ฅ: {
    firstLoop: 'anticlockwise',
    paths: [`M246 337 O294 289 360 C182 273 131 180 131 25 ${BOWED_STEM} ${NOTCHED_ARCH}`],
  },
  ฆ: {
    firstLoop: 'clockwise',
    paths: [
      `${NOTCHED_HEAD} C335 360 275 305 275 215 V96 O202 96 -270 C330 169 440 125 521 25 V551`,
    ],
  },
  ง: {
    firstLoop: 'clockwise',
    paths: ['M339 481 O265 481 -360 V25 L58 310'],
  },
  จ: {
    firstLoop: 'clockwise',
    paths: [
      `M238 295 O170 283 -360 L272 102 C281 52 305 25 352 25 C410 25 440 55 440 115 V410
       C440 500 375 551 262 551 C160 551 90 510 73 440`,
    ],
  },
  ฉ: {
    firstLoop: 'clockwise',
    paths: [
      `M200 278 O131 278 -360 C200 215 170 190 170 110 V25 C235 95 330 163 420 163 O420 92 -270
       C349 178 450 195 450 340 V400 C450 496 385 551 272 551 C165 551 92 510 76 440`,
    ],
  },
  ช: {
    firstLoop: 'clockwise',
    paths: [
      `${CURLED_HEAD} V130 C242 60 287 25 365 25 C443 25 489 60 489 130 V350
       C489 405 462 440 415 456 C475 480 512 530 519 590`,
    ],
  },
  ซ: {
    firstLoop: 'clockwise',
    paths: [
      `${NOTCHED_HEAD_STEM} V130 C256 60 300 25 377 25 C454 25 499 60 499 130 V350
       C499 405 472 440 427 456 C485 480 522 530 529 590`,
    ],
  },
  ฌ: {
    firstLoop: 'clockwise',
    paths: [
      `M120 92 O188 92 -360 ${LEFT_STEM} C398 551 470 485 470 380 V94 O399 94 -270
       C510 165 610 125 691 25 V551`,
    ],
  },
  ญ: {
    firstLoop: 'clockwise',
    paths: [
      `${INNER_HEAD} ${LEFT_STEM} C382 551 443 488 443 385 V130 C443 60 490 25 578 25
       C666 25 714 60 714 130 V551`,
      'M434 -177 O477 -134 360 C470 -213 510 -233 565 -233 C655 -233 708 -170 717 -75',
    ],
  },
  ฎ: {
    firstLoop: 'anticlockwise',
    paths: [
      `${OUTER_HEAD_ARCH} V-290 C410 -205 310 -150 215 -150 C150 -150 110 -180 110 -225
       C110 -265 145 -292 190 -292 C250 -292 282 -245 295 -190 C305 -147 315 -115 340 -90`,
    ],
  },
  ฏ: {
    firstLoop: 'anticlockwise',
    paths: [
      `${OUTER_HEAD_ARCH} V-290 L382 -188 L320 -278 C270 -200 225 -155 155 -155
       C102 -155 70 -185 70 -228 C70 -270 100 -296 142 -296 C195 -296 222 -250 235 -195
       C246 -148 255 -112 282 -85`,
    ],
  },
  ฐ: {
    firstLoop: 'clockwise',
    paths: [
      `M214 261 O147 261 -360 V115 C214 55 250 25 316 25 C382 25 419 55 419 115 V305
       C419 385 270 415 85 437 C92 510 135 555 205 555 C275 555 325 518 385 518
       C420 518 443 538 453 568`,
      `M426 -136 O372 -136 -360 V-298 L330 -245 L262 -298 C220 -225 175 -177 110 -177
       C58 -177 26 -200 26 -236 C26 -270 55 -290 92 -290 C145 -290 170 -245 182 -200
       C192 -162 200 -125 222 -100`,
    ],
  },
  ฑ: {
    firstLoop: 'clockwise',
    paths: [
      `${NOTCHED_HEAD_STEM} V25 L455 488 C473 530 495 551 528 551 C572 551 592 520 592 470 V25`,
    ],
  },
  ฒ: {
    firstLoop: 'clockwise',
    paths: [
      `M335 256 O287 304 -360 C265 186 165 120 131 25 ${BOWED_STEM} ${ARCH_NOTCH}
       C460 530 500 475 500 385 V94 O429 94 -270 C540 165 635 125 714 25 V551`,
    ],
  },
  ณ: {
    firstLoop: 'clockwise',
    paths: [
      `${INNER_HEAD} ${LEFT_STEM} C378 551 436 488 436 385 V25 C500 100 595 166 686 166
       O686 94 -270 C614 180 708 200 708 350 V551`,
    ],
  },
  ด: {
    firstLoop: 'clockwise',
    paths: [`M331 274 O283 322 -360 C260 203 165 125 131 25 ${BOWED_STEM} ${ROUND_ARCH}`],
  },
  ต: {
    firstLoop: 'clockwise',
    paths: [`M337 259 O289 307 -360 C265 187 165 120 131 25 ${BOWED_STEM} ${NOTCHED_ARCH}`],
  },
  ถ: {
    firstLoop: 'clockwise',
    paths: [`${INNER_HEAD} ${LEFT_STEM} ${RIGHT_ARCH} V25`],
  },
  ท: {
    firstLoop: 'clockwise',
    paths: [`${TOP_HEAD} V25 L402 485 C421 527 441 551 476 551 C520 551 541 520 541 470 V25`],
  },
  ธ: {
    firstLoop: null,
    paths: [
      `M119 305 V130 C119 62 175 25 272 25 C370 25 426 62 426 130 V300 C426 375 280 405 93 430
       C100 505 145 551 215 551 C290 551 345 517 402 517 C438 517 460 537 470 567`,
    ],
  },
  น: {
    firstLoop: 'clockwise',
    paths: [`${TOP_HEAD} V25 C275 95 395 166 492 166 O492 94 -270 C420 180 514 200 514 350 V551`],
  },
  บ: {
    firstLoop: 'clockwise',
    paths: [`${BO_BAIMAI_BODY} V551`],
  },
  ป: {
    firstLoop: 'clockwise',
    paths: [`${BO_BAIMAI_BODY} V788`],
  },
  ผ: {
    firstLoop: 'anticlockwise',
    paths: [`${PHO_PHUNG_BODY} V551`],
  },
  ฝ: {
    firstLoop: 'anticlockwise',
    paths: [`${PHO_PHUNG_BODY} V788`],
  },
  พ: {
    firstLoop: 'clockwise',
    paths: [`${PHO_PHAN_BODY} V551`],
  },
  ฟ: {
    firstLoop: 'clockwise',
    paths: [`${PHO_PHAN_BODY} V788`],
  },
  ภ: {
    firstLoop: 'anticlockwise',
    paths: [`${OUTER_HEAD_ARCH} V25`],
  },
  ม: {
    firstLoop: 'clockwise',
    paths: ['M212 481 O138 481 -360 V96 O138 96 -270 C260 170 395 110 498 25 V551'],
  },
  ย: {
    firstLoop: 'anticlockwise',
    paths: [
      `M110 486 O180 486 360 C110 365 140 306 280 304 C160 302 104 275 104 195 V145
       C104 66 167 25 280 25 C393 25 456 66 456 145 V551`,
    ],
  },
  ร: {
    firstLoop: 'anticlockwise',
    paths: [
      `M352 95 O278 95 360 V305 C352 375 230 407 80 432 C86 505 125 551 190 551
       C255 551 295 518 345 518 C380 518 402 538 412 568`,
    ],
  },
  ฤ: {
    firstLoop: 'clockwise',
    paths: [`${INNER_HEAD} ${LEFT_STEM} ${RIGHT_ARCH} V-225`],
  },
  ล: {
    firstLoop: 'clockwise',
    paths: [LO_LING_BODY],
  },
  ฦ: {
    firstLoop: 'anticlockwise',
    paths: [`${OUTER_HEAD_ARCH} V-225`],
  },
  ว: {
    firstLoop: 'anticlockwise',
    paths: ['M397 95 O323 95 360 V400 C397 495 335 551 232 551 C135 551 75 505 62 435'],
  },
  ศ: {
    firstLoop: 'anticlockwise',
    paths: [KHO_KHWAI_BODY, 'M300 384 C395 445 483 520 497 612'],
    disputedStrokeIndices: [1],
  },
  ษ: {
    firstLoop: 'clockwise',
    paths: [
      `${BO_BAIMAI_BODY} V551`,
      'M323 302 O367 346 360 C358 267 400 246 455 246 C545 246 615 290 657 365',
    ],
  },
  ส: {
    firstLoop: 'clockwise',
    paths: [LO_LING_BODY, 'M280 362 C378 438 472 520 486 612'],
    disputedStrokeIndices: [1],
  },
  ห: {
    firstLoop: 'clockwise',
    paths: [
      `${TOP_HEAD} V25 L320 225 C416 380 485 384 530 429 O478 481 270 C461 394 520 380 520 290
       V25`,
    ],
  },
  ฬ: {
    firstLoop: 'clockwise',
    paths: [`${TOP_HEAD} V25 L400 335 L604 25 V505 O531 505 300 C625 475 660 545 668 622`],
  },
  อ: {
    firstLoop: 'anticlockwise',
    paths: [
      `M138 296 O211 296 360 V140 C138 64 197 25 305 25 C412 25 471 64 471 140 V405
       C471 500 400 551 285 551 C175 551 105 510 87 440`,
    ],
  },
  ฮ: {
    firstLoop: 'anticlockwise',
    paths: [
      `M105 264 O178 264 360 V140 C105 64 165 25 275 25 C385 25 446 64 446 140 V395
       C446 505 370 557 250 557 C150 557 91 530 91 485 C91 442 150 418 235 418
       C370 418 480 465 497 572`,
    ],
  },
};
