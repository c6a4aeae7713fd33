import type { Concept } from '../types';

export const GENERAL_CONCEPTS: Concept[] = [
  {
    id: 'letter-names',
    isOpening: true,
    title: 'Every letter has a name',
    explanation:
      'Thai letters are named like “A for apple”: their sound plus ɔɔ (say “aw”), then a word. Most start with a small loop, called the head.',
    examples: [
      { thai: 'น', romanization: 'nɔɔ nǔu', note: 'n, for nǔu: mouse' },
      {
        thai: '◌า',
        romanization: 'sà-rà aa',
        note: 'sà-rà means vowel; ◌ is where its letter goes',
      },
    ],
    check: {
      question: 'Which sound does “yɔɔ yák” make?',
      thai: 'ย',
      choices: ['y', 'aw', 'k'],
      answerIndex: 0,
      explanation: 'A name starts with the letter’s sound. This is y, for yák: giant.',
    },
  },
  {
    id: 'romanization',
    title: 'Thai sounds in Latin letters',
    explanation:
      'Each word’s romanisation shows how to say it. A doubled vowel is held longer. An accent shows the pitch, or tone: à is low, â falling, á high, ǎ rising, and plain a is mid. A different tone makes a different word.',
    examples: [
      { thai: 'นา', romanization: 'naa', note: 'rice field: a level, middle pitch' },
      { thai: 'น้า', romanization: 'náa', note: 'aunt: a high pitch' },
      { thai: 'หน้า', romanization: 'nâa', note: 'face: start high and fall' },
    ],
    check: {
      question: 'How do you say “yaa”?',
      thai: 'ยา',
      choices: ['Short and level', 'Long and level', 'Long and rising'],
      answerIndex: 1,
      explanation: 'The doubled a is long, and no accent means a level, middle pitch.',
    },
  },
  {
    id: 'repetition-and-abbreviation',
    title: 'Say it twice, or cut it short',
    explanation:
      'ๆ tells you to say the word before it again, which often makes it stronger. ฯ shows that a long name has been shortened, and is not read aloud.',
    examples: [
      { thai: 'ช้าๆ', romanization: 'cháa-cháa', note: 'slowly: “slow”, said twice' },
      {
        thai: 'กรุงเทพฯ',
        romanization: 'grung-têep',
        note: 'Bangkok: the start of a very long name',
      },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'มากๆ',
      choices: ['mâak', 'mâak-mâak', 'mâa-gaa'],
      answerIndex: 1,
      explanation: 'ๆ repeats มาก, so “very” becomes “very, very”.',
    },
  },
  {
    id: 'digits',
    title: 'Thai digits',
    explanation:
      'Thai digits work just like 1, 2 and 3, with the tens before the ones. You will see them on banknotes, official papers and some ticket prices. Each can also be spelt out as a word.',
    examples: [
      { thai: '๓', romanization: 'sǎam', note: '3, spelt สาม' },
      { thai: '๑๒', romanization: 'sìp-sɔ̌ɔng', note: '12: one ten and two ones' },
    ],
    check: {
      question: 'Which number is this?',
      thai: '๒๕',
      choices: ['24', '25', '35', '52'],
      answerIndex: 1,
      explanation: '๒ is 2, and ๕, with its extra loop, is 5.',
    },
  },
  {
    id: 'counting',
    title: 'Counting past ten',
    explanation:
      'Ten is สิบ. A number after it is added, and a number before it multiplies. The exceptions are 20, which is yîi-sìp, and a final 1, which is èt.',
    examples: [
      { thai: '๑๗', romanization: 'sìp-jèt', note: '17: ten, seven' },
      { thai: '๗๐', romanization: 'jèt-sìp', note: '70: seven tens' },
      { thai: '๒๑', romanization: 'yîi-sìp-èt', note: '21: both exceptions at once' },
    ],
    check: {
      question: 'How is this number said?',
      thai: '๘๐',
      choices: ['sìp-bpɛ̀ɛt', 'hòk-sìp', 'bpɛ̀ɛt-sìp'],
      answerIndex: 2,
      explanation: '๘๐ is 80, or eight tens, so bpɛ̀ɛt comes before sìp.',
    },
  },
  {
    id: 'irregular-words',
    title: 'Words that bend the rules',
    explanation:
      'A few everyday words are not said quite as they are spelt. Most often a short vowel is stretched, or a long one is clipped. When the spelling and the romanisation disagree, trust the romanisation.',
    examples: [
      { thai: 'น้ำ', romanization: 'náam', note: 'water: spelt short, said long' },
      { thai: 'เก้า', romanization: 'gâao', note: 'nine: spelt short, said long' },
      { thai: 'เงิน', romanization: 'ngən', note: 'money: spelt long, said short' },
    ],
    check: {
      question: 'This word is said “cháao”. What differs from its spelling?',
      thai: 'เช้า',
      choices: ['The first sound', 'The vowel length', 'The tone'],
      answerIndex: 1,
      explanation: 'เ◌า is a short ao, but in เช้า (morning) it is said long.',
    },
  },
];
