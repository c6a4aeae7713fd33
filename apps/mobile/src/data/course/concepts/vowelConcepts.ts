import type { Concept } from '../types';

export const VOWEL_CONCEPTS: Concept[] = [
  {
    id: 'vowel-length',
    title: 'Short and long vowels',
    explanation:
      'Some vowels sit on top of their consonant, shown here as ◌. Say the consonant first, then the vowel. Every vowel is either short or long. Hold a long one for about twice the time, as length can change the meaning.',
    examples: [
      { thai: 'ดี', romanization: 'dii', note: 'good: ◌ี is long' },
      { thai: 'ดิน', romanization: 'din', note: 'soil: ◌ิ is short' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'มี',
      choices: ['mii', 'mi', 'iim'],
      answerIndex: 0,
      explanation: 'Say ม first. The upright stroke on ◌ี makes the vowel long.',
    },
  },
  {
    id: 'leading-vowels',
    title: 'Written first, said second',
    explanation:
      'เ◌ and แ◌ are written before their consonant, but you still say the consonant first.',
    examples: [
      { thai: 'แดง', romanization: 'dɛɛng', note: 'red: say ด, then แ◌, then ง' },
      { thai: 'เวลา', romanization: 'wee-laa', note: 'time: two syllables, เว and ลา' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'แกง',
      choices: ['ɛɛ-gang', 'geeng', 'gɛɛng'],
      answerIndex: 2,
      explanation: 'Say ก, then แ◌, then ง. It means “curry”.',
    },
  },
  {
    id: 'silent-initial',
    title: 'The two jobs of อ',
    explanation:
      'After a consonant, อ is usually the vowel ɔɔ. At the start of a syllable it is silent. It stands there because a vowel needs a consonant to lean on.',
    examples: [
      { thai: 'รอ', romanization: 'rɔɔ', note: 'to wait: อ is the vowel' },
      { thai: 'อาย', romanization: 'aai', note: 'shy: อ silently carries ◌า' },
    ],
    check: {
      question: 'What does อ do in this word?',
      thai: 'มอง',
      choices: ['It is the vowel ɔɔ', 'It is silent'],
      answerIndex: 0,
      explanation: 'It follows the consonant ม, so it is the vowel: mɔɔng, “to look”.',
    },
  },
  {
    id: 'closed-a',
    title: 'Short a changes shape',
    explanation:
      '◌ะ can only come at the end of a syllable. When a last consonant follows, the same short a is written ◌ั, on top of the first consonant.',
    examples: [
      { thai: 'จะ', romanization: 'jà', note: 'will: nothing follows the vowel' },
      { thai: 'วัน', romanization: 'wan', note: 'day: น follows the vowel' },
    ],
    check: {
      question: 'Which is the right spelling of “dang”?',
      thai: null,
      choices: ['ดะง', 'ดาง', 'ดัง'],
      answerIndex: 2,
      explanation: 'The a is short and ง follows it, so it is written ◌ั. ดัง means “loud”.',
    },
  },
  {
    id: 'vowels-with-finals',
    title: 'Vowels with an ending built in',
    explanation:
      '◌ำ, ไ◌, ใ◌ and เ◌า are short, but each ends in m or a glide, so its syllable is live. ไ◌ and ใ◌ sound exactly the same. Only 20 basic words are spelt with ใ◌.',
    examples: [
      { thai: 'ดำ', romanization: 'dam', note: 'black: ends in m' },
      { thai: 'ใจ', romanization: 'jai', note: 'heart: one of the 20' },
      { thai: 'เรา', romanization: 'rao', note: 'we: เ◌ and ◌า make one vowel' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'เบา',
      choices: ['bee-aa', 'bao', 'baa'],
      answerIndex: 1,
      explanation: 'เ◌า wraps around บ and is read as one vowel, ao. It means “not heavy”.',
    },
  },
  {
    id: 'variable-vowels',
    title: 'Two vowels that change shape',
    explanation:
      '◌ัว loses its top when a last consonant follows, which leaves ว in the middle. ◌ื cannot end a syllable, so it adds a silent อ when no consonant follows.',
    examples: [
      { thai: 'หัว', romanization: 'hǔua', note: 'head: the full vowel ◌ัว' },
      { thai: 'สวน', romanization: 'sǔuan', note: 'garden: only ว is left' },
      { thai: 'มือ', romanization: 'mʉʉ', note: 'hand: the อ is silent' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'ขวด',
      choices: ['kùuat', 'kwàt', 'kàao'],
      answerIndex: 0,
      explanation: 'With no other vowel, ว between two consonants is uua. It means “bottle”.',
    },
  },
  {
    id: 'unwritten-o',
    title: 'The vowel you cannot see',
    explanation:
      'Short o, โ◌ะ, disappears when a last consonant follows it. So if two consonants make a syllable with no vowel, say a short o between them. Before a last ร, say ɔɔ instead.',
    examples: [
      { thai: 'คน', romanization: 'kon', note: 'person: ค, o, น' },
      { thai: 'รถ', romanization: 'rót', note: 'car: ร, o, ถ' },
      { thai: 'พร', romanization: 'pɔɔn', note: 'blessing: พ, ɔɔ, ร' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'นม',
      choices: ['nom', 'noom', 'nam'],
      answerIndex: 0,
      explanation: 'No vowel is written, so a short o goes in between. It means “milk”.',
    },
  },
  {
    id: 'unwritten-a',
    title: 'A quick, unwritten a',
    explanation:
      'In a longer word, a consonant may be left over with no vowel of its own. Give it a quick, light a, and stress the syllable after it.',
    examples: [
      { thai: 'สบาย', romanization: 'sà-baai', note: 'comfortable: ส, then บาย' },
      { thai: 'ทหาร', romanization: 'tá-hǎan', note: 'soldier: ท, then หาร' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'สบู่',
      choices: ['sòp-uu', 'sà-bùu', 'sbùu'],
      answerIndex: 1,
      explanation: 'ส has no vowel of its own, so it takes a quick a. It means “soap”.',
    },
  },
  {
    id: 'shortening-sign',
    title: 'The shortening sign',
    explanation:
      'The ◌ะ in เ◌ะ and แ◌ะ cannot stand before a last consonant. It gives way to ◌็, on top of the first consonant, and the vowel stays short.',
    examples: [
      { thai: 'เตะ', romanization: 'dtè', note: 'to kick: nothing follows the vowel' },
      { thai: 'เด็ก', romanization: 'dèk', note: 'child: ก follows the vowel' },
      { thai: 'แข็ง', romanization: 'kɛ̌ng', note: 'hard: ง follows the vowel' },
    ],
    check: {
      question: 'What does ◌็ do in this word?',
      thai: 'เป็ด',
      choices: ['It raises the tone', 'It silences ป', 'It shortens the vowel'],
      answerIndex: 2,
      explanation: '◌็ is not a tone mark. It keeps the vowel short: bpèt, “duck”.',
    },
  },
  {
    id: 'closed-oe',
    title: 'Three spellings of əə',
    explanation:
      'Before a last consonant, เ◌อ usually swaps its อ for ◌ิ on top. Before ย it drops even that, so เ◌ย is always read əəi.',
    examples: [
      { thai: 'เธอ', romanization: 'təə', note: 'you: nothing follows the vowel' },
      { thai: 'เดิน', romanization: 'dəən', note: 'to walk: น follows the vowel' },
      { thai: 'เลย', romanization: 'ləəi', note: 'at all: ย follows the vowel' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'เปิด',
      choices: ['bpìt', 'bpə̀ət', 'bpèet'],
      answerIndex: 1,
      explanation: 'เ◌ and ◌ิ together are the vowel əə. It means “to open”.',
    },
  },
  {
    id: 'vowel-rue',
    title: 'A vowel with its own r',
    explanation:
      'ฤ comes from Sanskrit, and is an r and a vowel in one. It is usually rʉ, but ri after ก, ต, ท, ป, ศ or ส. ฤๅ is very rare, and ฦ and ฦๅ are no longer used.',
    examples: [
      { thai: 'ฤดู', romanization: 'rʉ́-duu', note: 'season: ฤ is a whole syllable' },
      { thai: 'อังกฤษ', romanization: 'ang-grìt', note: 'English: ri after ก' },
    ],
    check: {
      question: 'How does ฤ sound in this word?',
      thai: 'ทฤษฎี',
      choices: ['ri', 'rʉ', 'lʉ'],
      answerIndex: 0,
      explanation: 'After ท it is ri: trít-sà-dii, “theory”.',
    },
  },
  {
    id: 'short-diphthongs',
    title: 'Three vowels you will rarely meet',
    explanation:
      'Add ◌ะ to เ◌ีย, เ◌ือ or ◌ัว and the vowel stops short, so the syllable is dead. They turn up only in a few sound effects and borrowed words.',
    examples: [
      { thai: 'ผัวะ', romanization: 'pùa', note: 'whack: the sound of a slap' },
      { thai: 'เกี๊ยะ', romanization: 'gía', note: 'wooden clogs: borrowed from Chinese' },
    ],
    check: {
      question: 'Which of these vowels is short?',
      thai: null,
      choices: ['เ◌ือ', '◌ัว', 'เ◌ียะ'],
      answerIndex: 2,
      explanation: 'A vowel that ends in ◌ะ is always short.',
    },
  },
];
