/** Glyphs of one kind that learners mistake for each other. A glyph can be in two groups. */
export const CONFUSABLE_GROUPS: string[][] = [
  ['ก', 'ถ', 'ภ'],
  ['ข', 'ช', 'ซ', 'ฃ'],
  ['ค', 'ด', 'ต', 'ศ', 'ฅ'],
  ['บ', 'ป', 'ษ'],
  ['ผ', 'ฝ', 'พ', 'ฟ', 'ฬ'],
  ['น', 'ม', 'ฆ'],
  ['ท', 'ฑ', 'ห'],
  ['ฎ', 'ฏ'],
  ['ฌ', 'ญ', 'ณ', 'ฒ'],
  ['ล', 'ส'],
  ['อ', 'ฮ'],
  ['ร', 'ธ'],
  ['◌ิ', '◌ี', '◌ึ', '◌ื'],
  ['๔', '๕'],
  ['ข', 'บ'],
  ['ร', 'ว'],
  ['◌ุ', '◌ู'],
  ['เ◌', 'แ◌'],
  ['โ◌', 'ใ◌', 'ไ◌'],
  ['ฤ', 'ฦ'],
  ['ฤๅ', 'ฦๅ'],
  ['◌่', '◌๋'],
  ['◌้', '◌๊'],
  ['๑', '๙'],
  ['๓', '๗'],
];

type Difference = [otherGlyphs: string[], sentence: string];

/** Per expected glyph, what distinguishes it from each look-alike, the most similar first. */
const DIFFERENCES_BY_GLYPH: Record<string, Difference[] | undefined> = {
  ก: [[['ถ', 'ภ'], 'ก has no head: its left leg is a plain line.']],
  ถ: [
    [['ภ'], 'The head of ถ sits inside the letter, not outside.'],
    [['ก'], 'ถ has a head at the foot of its left leg, on the inside.'],
  ],
  ภ: [
    [['ถ'], 'The head of ภ sits outside the letter, not inside.'],
    [['ก'], 'ภ has a head at the foot of its left leg, on the outside.'],
  ],
  ข: [
    [['ช'], 'The right side of ข goes straight up, with no kink or tail.'],
    [['ฃ'], 'The top of ข is smooth, with no notch.'],
    [['บ'], 'ข is narrow, and its neck curves in under the head.'],
    [['ซ'], 'ข has no notch on top and no tail on the right.'],
  ],
  ช: [
    [['ซ'], 'The top of ช is smooth, with no notch.'],
    [['ข'], 'The right side of ช kinks in, then flicks out into a tail.'],
    [['ฃ'], 'ช has a tail on the right and no notch on top.'],
  ],
  ซ: [
    [['ช'], 'ซ has a notch on top, just after the head.'],
    [['ฃ'], 'The right side of ซ kinks in, then flicks out into a tail.'],
    [['ข'], 'ซ has a notch on top and a tail on the right.'],
  ],
  ฃ: [
    [['ข'], 'ฃ has a notch on top, just after the head.'],
    [['ซ'], 'The right side of ฃ goes straight up, with no kink or tail.'],
    [['ช'], 'ฃ has a notch on top and no tail on the right.'],
  ],
  ค: [
    [['ด'], 'The head of ค hangs to the right of its line, not to the left.'],
    [['ศ'], 'ค has no tail at its top right.'],
    [['ฅ'], 'The top of ค is a smooth arch, with no notch.'],
    [['ต'], 'ค has a smooth top, and its head hangs to the right of its line.'],
  ],
  ด: [
    [['ค'], 'The head of ด curls to the left of its line, not to the right.'],
    [['ต'], 'The top of ด is a smooth arch, with no notch.'],
    [['ศ'], 'ด has no tail, and its head curls to the left of its line.'],
    [['ฅ'], 'ด has a smooth top, and its head curls to the left of its line.'],
  ],
  ต: [
    [['ด'], 'ต has a notch in the top of its arch.'],
    [['ฅ'], 'The head of ต curls to the left of its line, not to the right.'],
    [['ค'], 'ต has a notch on top, and its head curls to the left of its line.'],
    [['ศ'], 'ต has a notch on top and no tail.'],
  ],
  ศ: [
    [['ค'], 'ศ has a tail at its top right.'],
    [['ด'], 'ศ has a tail, and its head hangs to the right of its line.'],
    [['ฅ', 'ต'], 'ศ has a tail at its top right and no notch.'],
  ],
  ฅ: [
    [['ค'], 'ฅ has a notch in the top of its arch.'],
    [['ต'], 'The head of ฅ hangs to the right of its line, not to the left.'],
    [['ศ'], 'ฅ has a notch on top and no tail.'],
    [['ด'], 'ฅ has a notch on top, and its head hangs to the right of its line.'],
  ],
  บ: [
    [['ป'], 'Both sides of บ are the same height.'],
    [['ษ'], 'บ is empty inside.'],
    [['ข'], 'บ is wide, and its left side drops straight down from the head.'],
  ],
  ป: [
    [['บ'], 'The right side of ป rises well above its head.'],
    [['ษ'], 'ป is empty inside, and its right side rises well above its head.'],
  ],
  ษ: [
    [['บ'], 'ษ has a small curl inside that crosses its right side.'],
    [['ป'], 'ษ has a small curl inside, and both its sides are the same height.'],
  ],
  ผ: [
    [['พ'], 'The head of ผ sits inside the letter, and its middle peak is low.'],
    [['ฝ'], 'Both sides of ผ are the same height.'],
    [['ฟ'], 'ผ has its head inside, and both its sides are the same height.'],
    [['ฬ'], 'ผ has its head inside and no loop at its top right.'],
  ],
  ฝ: [
    [['ฟ'], 'The head of ฝ sits inside the letter, and its middle peak is low.'],
    [['ผ'], 'The right side of ฝ rises well above its head.'],
    [['พ'], 'ฝ has its head inside and a tall right side.'],
    [['ฬ'], 'ฝ has its head inside and a tall right side with no loop.'],
  ],
  พ: [
    [['ผ'], 'The head of พ sits outside, and its middle peak reaches the top.'],
    [['ฟ'], 'Both sides of พ are the same height.'],
    [['ฬ'], 'The right side of พ ends plainly, with no loop.'],
    [['ฝ'], 'พ has its head outside, and both its sides are the same height.'],
  ],
  ฟ: [
    [['ฝ'], 'The head of ฟ sits outside the letter, and its middle peak is high.'],
    [['พ'], 'The right side of ฟ rises well above its head.'],
    [['ฬ'], 'The right side of ฟ is tall and straight, with no loop.'],
    [['ผ'], 'ฟ has its head outside and a tall right side.'],
  ],
  ฬ: [
    [['พ', 'ฟ'], 'The right side of ฬ ends in a loop with a small tail.'],
    [['ผ', 'ฝ'], 'ฬ has its head outside and a loop at its top right.'],
  ],
  น: [
    [['ม'], 'The lower loop of น is on the right, not the left.'],
    [['ฆ'], 'น has its lower loop on the right and no notch on top.'],
  ],
  ม: [
    [['น'], 'The lower loop of ม is on the left, under its head.'],
    [['ฆ'], 'ม has a plain round head, with no notch.'],
  ],
  ฆ: [
    [['ม'], 'ฆ has a notch on top, just after the head.'],
    [['น'], 'ฆ has a notch on top, and its lower loop is on the left.'],
  ],
  ท: [
    [['ห'], 'The top right of ท is a plain arch, with no loop.'],
    [['ฑ'], 'ท has a plain round head, with no notch.'],
  ],
  ฑ: [
    [['ท'], 'ฑ has a notch on top, just after the head.'],
    [['ห'], 'ฑ has a notch after its head and no loop at its top right.'],
  ],
  ห: [
    [['ท'], 'ห has a second loop at its top right.'],
    [['ฑ'], 'ห has a loop at its top right and no notch after its head.'],
  ],
  ฎ: [[['ฏ'], 'The foot of ฎ runs smoothly into its loop, with no zigzag.']],
  ฏ: [[['ฎ'], 'The foot of ฏ makes a zigzag before its loop.']],
  ฌ: [
    [['ณ'], 'The second loop of ฌ is in the middle, not on the right.'],
    [['ญ'], 'ฌ has a loop in the middle and nothing underneath.'],
    [['ฒ'], 'ฌ starts like ถ, with its head at the bottom and no notch on top.'],
  ],
  ญ: [
    [['ณ', 'ฌ'], 'ญ has a smooth bowl, with a separate curl underneath.'],
    [['ฒ'], 'ญ has a separate curl underneath and no notch on top.'],
  ],
  ณ: [
    [['ฌ'], 'The second loop of ณ is on the far right, not in the middle.'],
    [['ญ'], 'ณ has a loop at its bottom right and nothing underneath.'],
    [['ฒ'], 'ณ has its second loop on the far right and no notch on top.'],
  ],
  ฒ: [
    [['ฌ', 'ณ'], 'ฒ starts like ต, with its head halfway up and a notch on top.'],
    [['ญ'], 'ฒ has a notch on top and nothing underneath.'],
  ],
  ล: [[['ส'], 'ล has no tail at its top right.']],
  ส: [[['ล'], 'ส has a tail at its top right.']],
  อ: [[['ฮ'], 'The top of อ is a plain curve, with no loop or tail.']],
  ฮ: [[['อ'], 'The top of ฮ loops back and ends in a tail on the right.']],
  ร: [
    [['ธ'], 'ร has a head at the bottom and is open on the left.'],
    [['ว'], 'The top of ร folds back into a wave that ends on the right.'],
  ],
  ธ: [[['ร'], 'ธ has no head, and its lower half is a bowl.']],
  ว: [[['ร'], 'The top of ว is a plain hook that ends on the left.']],
  '◌ิ': [
    [['◌ี', '◌ื'], '◌ิ is a plain arch, with no upright stroke.'],
    [['◌ึ'], '◌ิ is a plain arch, with no circle.'],
  ],
  '◌ี': [
    [['◌ื'], '◌ี has one upright stroke, not two.'],
    [['◌ิ'], '◌ี has an upright stroke at its right end.'],
    [['◌ึ'], '◌ี ends in an upright stroke, not a circle.'],
  ],
  '◌ึ': [
    [['◌ี'], '◌ึ ends in a small circle, not an upright stroke.'],
    [['◌ื'], '◌ึ ends in a small circle, not two upright strokes.'],
    [['◌ิ'], '◌ึ has a small circle at its right end.'],
  ],
  '◌ื': [
    [['◌ี'], '◌ื has two upright strokes, not one.'],
    [['◌ึ'], '◌ื ends in two upright strokes, not a circle.'],
    [['◌ิ'], '◌ื has two upright strokes at its right end.'],
  ],
  '◌ุ': [[['◌ู'], '◌ุ drops straight down from its head and stops.']],
  '◌ู': [[['◌ุ'], '◌ู turns and comes back up, like a U.']],
  'เ◌': [[['แ◌'], 'เ◌ is one upright stroke, not two.']],
  'แ◌': [[['เ◌'], 'แ◌ is two upright strokes, side by side.']],
  'โ◌': [
    [['ไ◌'], 'The top of โ◌ is a wave that runs to the right, not a zigzag.'],
    [['ใ◌'], 'The top of โ◌ is a wave that runs to the right, not a loop.'],
  ],
  'ใ◌': [
    [['ไ◌'], 'The top of ใ◌ rolls into a loop, not a zigzag.'],
    [['โ◌'], 'The top of ใ◌ rolls into a loop on the left.'],
  ],
  'ไ◌': [
    [['ใ◌'], 'The top of ไ◌ is a sharp zigzag, not a loop.'],
    [['โ◌'], 'The top of ไ◌ is a sharp zigzag that ends on the left.'],
  ],
  ฤ: [[['ฦ'], 'The head of ฤ sits inside the letter, not outside.']],
  ฦ: [[['ฤ'], 'The head of ฦ sits outside the letter, not inside.']],
  ฤๅ: [[['ฦๅ'], 'The head of ฤๅ sits inside the first part, not outside.']],
  ฦๅ: [[['ฤๅ'], 'The head of ฦๅ sits outside the first part, not inside.']],
  '◌่': [[['◌๋'], '◌่ is one upright stroke, with nothing across it.']],
  '◌๋': [[['◌่'], '◌๋ is a cross of two strokes.']],
  '◌้': [[['◌๊'], '◌้ is shaped like a 2, with its head at the top.']],
  '◌๊': [[['◌้'], '◌๊ has two humps before its tail.']],
  '๑': [[['๙'], '๑ is a plain spiral, with no tail on top.']],
  '๙': [[['๑'], '๙ has a slanting leg and a kinked tail at its top right.']],
  '๓': [[['๗'], '๓ ends after its two arches, with no tail.']],
  '๗': [[['๓'], '๗ has a tall tail after its two arches.']],
  '๔': [[['๕'], 'The top of ๔ runs smoothly into its tail, with no loop.']],
  '๕': [[['๔'], '๕ has an extra loop on top, before its tail.']],
};

/** Returns the glyphs that share a group with the Character glyph `glyph`, most similar first. */
export function listLookAlikes(glyph: string): string[] {
  return DIFFERENCES_BY_GLYPH[glyph]?.flatMap(([otherGlyphs]) => otherGlyphs) ?? [];
}

/** Returns a sentence on the shape of `expectedGlyph`, or null if the glyphs share no group. */
export function describeDifference(expectedGlyph: string, otherGlyph: string): string | null {
  const difference = DIFFERENCES_BY_GLYPH[expectedGlyph]?.find(([otherGlyphs]) =>
    otherGlyphs.includes(otherGlyph),
  );
  return difference?.[1] ?? null;
}
