import { getCharacter } from '../characters';

interface RomanizationEntry {
  symbol: string;
  soundHint: string;
  exampleThai: string;
  exampleRomanization: string;
}

interface RomanizationSection {
  title: string;
  entries: RomanizationEntry[];
}

function createEntry(
  symbol: string,
  soundHint: string,
  exampleThai: string,
  exampleRomanization: string,
): RomanizationEntry {
  return { symbol, soundHint, exampleThai, exampleRomanization };
}

function getHint(characterId: string): string {
  return getCharacter(characterId).soundHint;
}

export const ROMANIZATION_KEY: RomanizationSection[] = [
  {
    title: 'Tones',
    entries: [
      createEntry('a', 'Mid: level, at your normal pitch', 'มา', 'maa'),
      createEntry('à', 'Low: below your normal pitch', 'ไก่', 'gài'),
      createEntry('â', 'Falling: start high and drop, as in “No!”', 'ห้า', 'hâa'),
      createEntry('á', 'High: start high and climb a little', 'ม้า', 'máa'),
      createEntry('ǎ', 'Rising: dip, then rise, as in “Really?”', 'หมา', 'mǎa'),
    ],
  },
  {
    title: 'Consonants',
    entries: [
      createEntry('g', getHint('ko_kai'), 'กิน', 'gin'),
      createEntry('k', getHint('kho_khwai'), 'คน', 'kon'),
      createEntry('ng', getHint('ngo_ngu'), 'งู', 'nguu'),
      createEntry('j', getHint('cho_chan'), 'จาน', 'jaan'),
      createEntry('ch', getHint('cho_chang'), 'ชา', 'chaa'),
      createEntry('d', getHint('do_dek'), 'ดี', 'dii'),
      createEntry('dt', getHint('to_tao'), 'ตา', 'dtaa'),
      createEntry('t', getHint('tho_thahan'), 'ทำ', 'tam'),
      createEntry('n', getHint('no_nu'), 'นา', 'naa'),
      createEntry('b', getHint('bo_baimai'), 'บ้าน', 'bâan'),
      createEntry('bp', getHint('po_pla'), 'ปู', 'bpuu'),
      createEntry('p', getHint('pho_phan'), 'พ่อ', 'pɔ̂ɔ'),
      createEntry('f', getHint('fo_fan'), 'ฟัน', 'fan'),
      createEntry('m', getHint('mo_ma'), 'มี', 'mii'),
      createEntry('y', getHint('yo_yak'), 'ยา', 'yaa'),
      createEntry('r', getHint('ro_ruea'), 'รอ', 'rɔɔ'),
      createEntry('l', getHint('lo_ling'), 'ลิง', 'ling'),
      createEntry('w', getHint('wo_waen'), 'วัน', 'wan'),
      createEntry('s', getHint('so_suea'), 'สี', 'sǐi'),
      createEntry('h', getHint('ho_hip'), 'หู', 'hǔu'),
    ],
  },
  {
    title: 'Short and long vowels',
    entries: [
      createEntry('a', getHint('sara_a'), 'วัน', 'wan'),
      createEntry('aa', getHint('sara_aa'), 'ตา', 'dtaa'),
      createEntry('i', getHint('sara_i'), 'กิน', 'gin'),
      createEntry('ii', getHint('sara_ii'), 'ดี', 'dii'),
      createEntry('ʉ', getHint('sara_ue'), 'ดึง', 'dʉng'),
      createEntry('ʉʉ', getHint('sara_uue'), 'มือ', 'mʉʉ'),
      createEntry('u', getHint('sara_u'), 'คุณ', 'kun'),
      createEntry('uu', getHint('sara_uu'), 'ดู', 'duu'),
      createEntry('e', getHint('sara_e'), 'เย็น', 'yen'),
      createEntry('ee', getHint('sara_ee'), 'เพลง', 'pleeng'),
      createEntry('ɛ', getHint('sara_ae'), 'และ', 'lɛ́'),
      createEntry('ɛɛ', getHint('sara_aae'), 'แดง', 'dɛɛng'),
      createEntry('o', getHint('sara_o'), 'นม', 'nom'),
      createEntry('oo', getHint('sara_oo'), 'โต', 'dtoo'),
      createEntry('ɔ', getHint('sara_aw'), 'เกาะ', 'gɔ̀'),
      createEntry('ɔɔ', getHint('sara_aaw'), 'นอน', 'nɔɔn'),
      createEntry('ə', getHint('sara_oe'), 'เยอะ', 'yə́'),
      createEntry('əə', getHint('sara_ooe'), 'เดิน', 'dəən'),
    ],
  },
  {
    title: 'Gliding vowels',
    entries: [
      createEntry('iia', getHint('sara_iia'), 'เรียน', 'riian'),
      createEntry('ʉʉa', getHint('sara_uuea'), 'เรือ', 'rʉʉa'),
      createEntry('uua', getHint('sara_uua'), 'วัว', 'wuua'),
      createEntry('ia', getHint('sara_ia'), 'เกี๊ยะ', 'gía'),
      createEntry('ʉa', getHint('sara_uea'), 'เอือะ', 'ʉ̀a'),
      createEntry('ua', getHint('sara_ua'), 'ผัวะ', 'pùa'),
      createEntry('ai', getHint('sara_ai_maimalai'), 'ไป', 'bpai'),
      createEntry('aai', '“ie” as in lie, held longer', 'ขาย', 'kǎai'),
      createEntry('ɔi', '“oy” as in boy', 'อร่อย', 'à-rɔ̀i'),
      createEntry('ɔɔi', '“oy” as in boy, held longer', 'ซอย', 'sɔɔi'),
      createEntry('ooi', 'A long “o” sliding into “ee”', 'โดย', 'dooi'),
      createEntry('əəi', '“er” sliding into “ee”', 'เลย', 'ləəi'),
      createEntry('ui', '“ooey” as in gooey, said quickly', 'คุย', 'kui'),
      createEntry('uai', '“oo”, “a” and “ee” in one slide', 'รวย', 'ruai'),
      createEntry('ʉai', 'A smiling “oo”, “a” and “ee” in one slide', 'เหนื่อย', 'nʉ̀ai'),
      createEntry('ao', getHint('sara_ao'), 'เรา', 'rao'),
      createEntry('aao', '“ow” as in cow, held longer', 'ดาว', 'daao'),
      createEntry('eo', '“e” as in pet, sliding into “oo”', 'เร็ว', 'reo'),
      createEntry('eeo', '“ay” sliding into “oo”', 'เลว', 'leeo'),
      createEntry('ɛo', '“a” as in cat, sliding into “oo”', 'แถว', 'tɛ̌o'),
      createEntry('ɛɛo', '“air” sliding into “oo”', 'แมว', 'mɛɛo'),
      createEntry('iao', '“ee”, “a” and “oo” in one slide', 'เดียว', 'diao'),
      createEntry('iu', '“ee” sliding into “oo”', 'หิว', 'hǐu'),
    ],
  },
  {
    title: 'Last sounds',
    entries: [
      createEntry('k', '“k” as in back, with no air let out', 'มาก', 'mâak'),
      createEntry('t', '“t” as in hat, with no air let out', 'บาท', 'bàat'),
      createEntry('p', '“p” as in cap, with no air let out', 'สิบ', 'sìp'),
    ],
  },
];
