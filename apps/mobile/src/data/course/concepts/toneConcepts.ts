import type { Concept } from '../types';

export const TONE_CONCEPTS: Concept[] = [
  {
    id: 'classes',
    title: 'Every consonant has a class',
    explanation:
      'Each consonant is low, mid or high class. These are just names, not tones, but a syllable’s first consonant helps to set its tone. Your words so far were low or mid class, with the mid tone. With high-class ข, ส or ห, such a word has the rising tone.',
    examples: [
      { thai: 'คอ', romanization: 'kɔɔ', note: 'neck: low class, mid tone' },
      { thai: 'ขอ', romanization: 'kɔ̌ɔ', note: 'to ask for: high class, rising tone' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'สาม',
      choices: ['Mid', 'High', 'Rising'],
      answerIndex: 2,
      explanation: 'ส is high class, so the tone rises: sǎam, “three”.',
    },
  },
  {
    id: 'tone-marks',
    title: 'Marks that change the tone',
    explanation:
      'A tone mark sits above the first consonant, on top of any vowel there. On a mid-class or high-class letter, ◌่ gives the low tone and ◌้ gives the falling tone.',
    examples: [
      { thai: 'ขาว', romanization: 'kǎao', note: 'white: no mark, rising' },
      { thai: 'ข่าว', romanization: 'kàao', note: 'news: first mark, low' },
      { thai: 'ข้าว', romanization: 'kâao', note: 'rice: second mark, falling' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'ห้า',
      choices: ['Low', 'Falling', 'Rising'],
      answerIndex: 1,
      explanation: '◌้ on high-class ห gives the falling tone: hâa, “five”.',
    },
  },
  {
    id: 'low-class-tone-marks',
    title: 'Tone marks on low-class letters',
    explanation:
      'The same two marks give different tones on a low-class letter, such as ม, น, ค or ท. There, ◌่ gives the falling tone and ◌้ gives the high tone.',
    examples: [
      { thai: 'มา', romanization: 'maa', note: 'to come: no mark, mid' },
      { thai: 'แม่', romanization: 'mɛ̂ɛ', note: 'mother: first mark, falling' },
      { thai: 'ม้า', romanization: 'máa', note: 'horse: second mark, high' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'นี้',
      choices: ['Low', 'Falling', 'High'],
      answerIndex: 2,
      explanation: '◌้ on low-class น gives the high tone: níi, “this”.',
    },
  },
  {
    id: 'live-and-dead',
    title: 'Live and dead syllables',
    explanation:
      'A syllable is live if you can hold its last sound: a long vowel, m, n, ng or a glide. It is dead if it stops on k, t, p or a short vowel. With no tone mark, a dead syllable that starts with a mid-class or high-class letter has the low tone.',
    examples: [
      { thai: 'จาน', romanization: 'jaan', note: 'plate: mid class and live, mid tone' },
      { thai: 'จาก', romanization: 'jàak', note: 'from: mid class and dead, low tone' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'สุด',
      choices: ['Low', 'Mid', 'Rising'],
      answerIndex: 0,
      explanation: 'A dead syllable with high-class ส has the low tone: sùt, “end”.',
    },
  },
  {
    id: 'low-class-dead',
    title: 'Dead syllables in the low class',
    explanation:
      'When a dead syllable has no tone mark and starts with a low-class letter, look at the vowel. A short vowel gives the high tone. A long one has time to drop, and gives the falling tone.',
    examples: [
      { thai: 'รัก', romanization: 'rák', note: 'to love: short vowel, high' },
      { thai: 'มาก', romanization: 'mâak', note: 'very: long vowel, falling' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'ลูก',
      choices: ['Low', 'Falling', 'High'],
      answerIndex: 1,
      explanation: 'Low class, dead and long, so the tone falls: lûuk, “child”.',
    },
  },
  {
    id: 'leading-ho',
    title: 'A silent ห in front',
    explanation:
      'Directly before ง, น, ม, ย, ร, ล or ว, the letter ห is usually silent. It is there to lend its high class, so the syllable follows the high-class tone rules. A tone mark sits on the second letter.',
    examples: [
      { thai: 'มา', romanization: 'maa', note: 'to come: low class, mid tone' },
      { thai: 'หมา', romanization: 'mǎa', note: 'dog: high class, rising tone' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'หมู',
      choices: ['muu', 'hà-muu', 'mǔu'],
      answerIndex: 2,
      explanation: 'ห is silent and makes the syllable high class, so it rises. It means “pig”.',
    },
  },
  {
    id: 'leading-o',
    title: 'Four words with a silent อ',
    explanation:
      'In just four words, a silent อ stands before ย and lends it the mid class. They are อยู่, อยาก, อย่า and อย่าง. All four are common, and all have the low tone.',
    examples: [
      { thai: 'อยู่', romanization: 'yùu', note: 'to be at' },
      { thai: 'อย่า', romanization: 'yàa', note: 'don’t' },
      { thai: 'อย่าง', romanization: 'yàang', note: 'kind, sort' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'อยาก',
      choices: ['Low', 'Falling', 'Rising'],
      answerIndex: 0,
      explanation: 'อ makes this dead syllable mid class, so the tone is low: yàak, “to want”.',
    },
  },
  {
    id: 'carried-class',
    title: 'A class can carry over',
    explanation:
      'A high-class or mid-class letter with an unwritten a often passes its class to the next syllable. This happens when that syllable starts with ง, น, ม, ย, ร, ล or ว.',
    examples: [
      { thai: 'ขนม', romanization: 'kà-nǒm', note: 'sweets: high-class ข makes นม rise' },
      {
        thai: 'ตลาด',
        romanization: 'dtà-làat',
        note: 'market: mid-class ต gives ลาด the low tone',
      },
    ],
    check: {
      question: 'Which tone does the last syllable have?',
      thai: 'สนาม',
      choices: ['Mid', 'Falling', 'Rising'],
      answerIndex: 2,
      explanation: 'ส passes its high class to นาม, so it rises: sà-nǎam, “field”.',
    },
  },
  {
    id: 'rare-tone-marks',
    title: 'Two marks that never vary',
    explanation:
      '◌๊ always gives the high tone, and ◌๋ always gives the rising tone. They go on mid-class letters, often in borrowed words and sound effects.',
    examples: [
      { thai: 'โต๊ะ', romanization: 'dtó', note: 'table: third mark, high' },
      { thai: 'ตั๋ว', romanization: 'dtǔua', note: 'ticket: fourth mark, rising' },
    ],
    check: {
      question: 'Which tone does this word have?',
      thai: 'เดี๋ยว',
      choices: ['High', 'Rising', 'Falling'],
      answerIndex: 1,
      explanation: '◌๋ always gives the rising tone. It means “in a moment”.',
    },
  },
];
