import type { Concept } from '../types';

export const CONSONANT_CONCEPTS: Concept[] = [
  {
    id: 'glide-finals',
    title: 'ย and ว at the end',
    explanation:
      'At the start of a syllable, ย is y and ว is w. At the end the vowel slides into them: ย becomes i, and ว becomes o or u. These two endings are called glides.',
    examples: [
      { thai: 'ดาว', romanization: 'daao', note: 'star: like a long “Dow”' },
      { thai: 'ลาย', romanization: 'laai', note: 'pattern: like a long “lie”' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'ยาว',
      choices: ['yaao', 'waai', 'yaai'],
      answerIndex: 0,
      explanation: 'ย starts the word as y, and ว ends it as o. It means “long”.',
    },
  },
  {
    id: 'final-sounds',
    title: 'Only eight last sounds',
    explanation:
      'A Thai syllable can end in only eight consonant sounds: k, t, p, m, n, ng and the two glides. So at the end ก, ข and ค are k; ด, ต, จ, ท and ส are t; บ and ป are p; ร and ล are n. Shape your mouth for a last k, t or p, but let no air out.',
    examples: [
      { thai: 'บาท', romanization: 'bàat', note: 'baht: ท ends as t' },
      { thai: 'สิบ', romanization: 'sìp', note: 'ten: บ ends as p' },
      { thai: 'อาหาร', romanization: 'aa-hǎan', note: 'food: ร ends as n' },
    ],
    check: {
      question: 'Which sound ends this word?',
      thai: 'ปิด',
      choices: ['d', 't', 'n'],
      answerIndex: 1,
      explanation: 'At the end of a syllable ด is t: bpìt, “to close”.',
    },
  },
  {
    id: 'clusters',
    title: 'Two consonants together',
    explanation:
      'ร, ล or ว can follow certain consonants with no vowel in between. Run the two together, as in “grow” or “play”. The first letter’s class sets the tone, though a tone mark sits on the second.',
    examples: [
      { thai: 'ปลา', romanization: 'bplaa', note: 'fish: ป runs into ล' },
      { thai: 'ครู', romanization: 'kruu', note: 'teacher: ค runs into ร' },
      { thai: 'ขวา', romanization: 'kwǎa', note: 'right: high-class ข sets the tone' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'กลาง',
      choices: ['gà-laang', 'glaang', 'gaa-lang'],
      answerIndex: 1,
      explanation: 'ก runs straight into ล. It means “middle”.',
    },
  },
  {
    id: 'borrowed-letters',
    title: 'Why so many letters?',
    explanation:
      'Thai borrowed many words from Sanskrit and Pali, two ancient Indian languages, and kept their spelling. Letters that once sounded different now sound alike: ศ and ษ are like ส, ณ is like น, and ภ is like พ. ญ starts a syllable as y, but ends one as n.',
    examples: [
      { thai: 'ภาษา', romanization: 'paa-sǎa', note: 'language: ภ is p, and ษ is s' },
      { thai: 'หญิง', romanization: 'yǐng', note: 'woman: a silent ห can lead ญ too' },
      { thai: 'สำคัญ', romanization: 'sǎm-kan', note: 'important: ญ ends as n' },
    ],
    check: {
      question: 'Which sound ends this word?',
      thai: 'ประเทศ',
      choices: ['s', 'k', 't'],
      answerIndex: 2,
      explanation: 'At the end of a syllable ศ is t: bprà-têet, “country”.',
    },
  },
  {
    id: 'silent-letters',
    title: 'Letters that are not said',
    explanation:
      'Borrowed words often keep letters that Thai does not say. ◌์ silences the letter under it, and sometimes the one before that too. A few words have a silent letter with no sign.',
    examples: [
      { thai: 'สัตว์', romanization: 'sàt', note: 'animal: ว is silent' },
      { thai: 'จันทร์', romanization: 'jan', note: 'moon: ท and ร are both silent' },
      { thai: 'บัตร', romanization: 'bàt', note: 'card: ร is silent with no sign' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'อาทิตย์',
      choices: ['aa-tít', 'aa-tít-yá', 'aa-tí-dtai'],
      answerIndex: 0,
      explanation: '◌์ silences ย, so the word ends with ต. It means “week” or “sun”.',
    },
  },
  {
    id: 'linked-finals',
    title: 'One letter, read twice',
    explanation:
      'In many borrowed words, one consonant ends a syllable and then starts the next. Read it first with its last sound, then with its first sound, usually before a quick a.',
    examples: [
      { thai: 'รัฐบาล', romanization: 'rát-tà-baan', note: 'government: ฐ is t, then tà' },
      { thai: 'สุขภาพ', romanization: 'sùk-kà-pâap', note: 'health: ข is k, then kà' },
    ],
    check: {
      question: 'In “dtúk-gà-dtaa”, which letter both ends and starts a syllable?',
      thai: 'ตุ๊กตา',
      choices: ['ต', 'ก'],
      answerIndex: 1,
      explanation: 'ก ends dtúk as k, then starts gà as g. It means “doll”.',
    },
  },
  {
    id: 'double-ro',
    title: 'Double ร is a vowel',
    explanation:
      'After a consonant, รร is read as a short “a”. If no last consonant follows, it is read as “an”.',
    examples: [
      { thai: 'ธรรม', romanization: 'tam', note: 'the Buddha’s teaching: รร is “a”' },
      { thai: 'บรรยาย', romanization: 'ban-yaai', note: 'to describe: รร is “an”' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'กรรม',
      choices: ['grom', 'gɔɔn-rom', 'gam'],
      answerIndex: 2,
      explanation: 'ม ends the syllable, so รร is a short a. It means “karma”.',
    },
  },
  {
    id: 'false-clusters',
    title: 'When ร is not heard',
    explanation:
      'A few pairs look like two sounds but make only one. ทร is usually read as s. In จร, สร and ศร, the ร is often silent.',
    examples: [
      { thai: 'ทราย', romanization: 'saai', note: 'sand: ทร is s' },
      { thai: 'จริง', romanization: 'jing', note: 'true: ร is silent' },
      { thai: 'สร้าง', romanization: 'sâang', note: 'to build: ร is silent' },
    ],
    check: {
      question: 'How is this word read?',
      thai: 'ทราบ',
      choices: ['sâap', 'trâap', 'tâap'],
      answerIndex: 0,
      explanation: 'ทร is read as s. It is the polite word for “to know”.',
    },
  },
  {
    id: 'obsolete-letters',
    title: 'Two letters with no words',
    explanation:
      'ฃ and ฅ fell out of use about a century ago, and ข and ค took over their words. They still count among the 44 consonants, and children still recite them.',
    examples: [
      { thai: 'ขวด', romanization: 'kùuat', note: 'bottle: it names ฃ, but is spelt with ข' },
      { thai: 'คน', romanization: 'kon', note: 'person: it names ฅ, but is spelt with ค' },
    ],
    check: {
      question: 'Which of these letters is still used in words?',
      thai: null,
      choices: ['ฃ', 'ฅ', 'ต'],
      answerIndex: 2,
      explanation: 'All three have a notch on top, but only ต is still at work.',
    },
  },
];
