import { romanizeWord } from './analyzeWord';

test.each<[string, Record<string, string>]>([
  ['the tone of a live syllable', { กา: 'gaa', ขา: 'kǎa', คา: 'kaa' }],
  ['the tone of a short dead syllable', { จะ: 'jà', ผัก: 'pàk', รัก: 'rák' }],
  ['the tone of a long dead syllable', { ปาก: 'bpàak', ถูก: 'tùuk', มาก: 'mâak' }],
  [
    'tone marks',
    {
      ไก่: 'gài',
      ข่าว: 'kàao',
      พ่อ: 'pɔ̂ɔ',
      บ้าน: 'bâan',
      ข้าว: 'kâao',
      ม้า: 'máa',
      โต๊ะ: 'dtó',
      ตั๋ว: 'dtǔua',
    },
  ],
  [
    'leading and compound vowels',
    { เกาะ: 'gɔ̀', เรียน: 'riian', เพื่อน: 'pʉ̂ʉan', เยอะ: 'yə́', เลย: 'ləəi', เรา: 'rao' },
  ],
  [
    'vowel forms before a final',
    { วัน: 'wan', เด็ก: 'dèk', เดิน: 'dəən', สวน: 'sǔuan', คืน: 'kʉʉn', ล็อก: 'lɔ́k' },
  ],
  ['final glides', { สวย: 'sǔai', เดียว: 'diao', หิว: 'hǐu', แมว: 'mɛɛo' }],
  ['vowels shortened under a tone mark', { เล่น: 'lên', แข่ง: 'kɛ̀ng', หน่อย: 'nɔ̀i' }],
  [
    'unwritten vowels',
    { คน: 'kon', สบาย: 'sà-baai', ถนน: 'tà-nǒn', ละคร: 'lá-kɔɔn', บริษัท: 'bɔɔ-rí-sàt' },
  ],
  ['true clusters', { ปลา: 'bplaa', ความ: 'kwaam', แปล: 'bplɛɛ', ตรง: 'dtrong' }],
  ['false clusters', { ทราบ: 'sâap', จริง: 'jing', สร้าง: 'sâang', เศร้า: 'sâo' }],
  ['leading ห and อ', { หมา: 'mǎa', ใหญ่: 'yài', อยู่: 'yùu', อยาก: 'yàak' }],
  ['a carried class', { ตลาด: 'dtà-làat', อร่อย: 'à-rɔ̀i', ขนม: 'kà-nǒm' }],
  [
    'a leading vowel that belongs to the second consonant',
    { เสมอ: 'sà-mə̌ə', แสดง: 'sà-dɛɛng', แมลง: 'má-lɛɛng' },
  ],
  [
    'a final that starts the next syllable',
    { รัฐบาล: 'rát-tà-baan', ราชการ: 'râat-chá-gaan', อัตรา: 'àt-dtraa' },
  ],
  ['Pali conjuncts', { วัตถุ: 'wát-tù', ปัจจัย: 'bpàt-jai' }],
  [
    'silent letters',
    {
      จันทร์: 'jan',
      สิทธิ์: 'sìt',
      ฟิล์ม: 'fim',
      บัตร: 'bàt',
      ชาติ: 'châat',
      ไทย: 'tai',
      สามารถ: 'sǎa-mâat',
    },
  ],
  ['รร', { กรรม: 'gam', บรรดา: 'ban-daa' }],
  ['ฤ', { ฤดู: 'rʉ́-duu', อังกฤษ: 'ang-grìt', ฤทธิ์: 'rít', ฤๅษี: 'rʉʉ-sǐi' }],
  ['ๆ and ฯ', { เด็กๆ: 'dèk-dèk', 'สบาย ๆ': 'sà-baai-sà-baai', กรุงเทพฯ: 'grung-têep' }],
  ['irregular words in compounds', { แม่น้ำ: 'mɛ̂ɛ-náam', น้ำมัน: 'nám-man' }],
  ['phrases', { 'ไม่ เผ็ด': 'mâi pèt', ขอบคุณครับ: 'kɔ̀ɔp-kun-kráp' }],
])('reads %s', (_title, romanizationByWord) => {
  expect(Object.keys(romanizationByWord).map(romanizeWord)).toEqual(
    Object.values(romanizationByWord),
  );
});

test('normalizes the text first', () => {
  expect(romanizeWord(' \u0E40\u0E40มว')).toBe('mɛɛo');
});

test.each(['', ' ', 'rice', 'ข้าว rice', '๑๒', 'เ', 'าก', '\u0E48', 'ๆ', 'ฯลฯ'])(
  'cannot read %j',
  text => {
    expect(romanizeWord(text)).toBeNull();
  },
);

test('reads 60 characters and refuses more', () => {
  expect(romanizeWord('มา'.repeat(30))).toBe(`${'maa-'.repeat(29)}maa`);
  expect(romanizeWord(`${'มา'.repeat(30)}ก`)).toBeNull();
});
