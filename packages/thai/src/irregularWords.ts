/**
 * Words whose reading the rules cannot predict, at most 100. An entry also applies inside a
 * compound; one that ends in a hyphen applies only before another part.
 */
export const IRREGULAR_WORDS: Readonly<Record<string, string>> = {
  // Written short, spoken long.
  ก็: 'gɔ̂ɔ',
  น้ำ: 'náam',
  ห้องน้ำ: 'hɔ̂ng-náam',
  ได้: 'dâai',
  ไม้: 'máai',
  ใต้: 'dtâai',
  ไหว้: 'wâai',
  ไห้: 'hâai',
  เก้า: 'gâao',
  เจ้า: 'jâao',
  เช้า: 'cháao',
  เท้า: 'táao',
  เปล่า: 'bplàao',

  // The same words where they keep the written length.
  'น้ำ-': 'nám',
  'ได้-': 'dâi',
  เก้าอี้: 'gâo-îi',

  // Written long, spoken short.
  ต้อง: 'dtɔ̂ng',
  ห้อง: 'hɔ̂ng',
  ข้อง: 'kɔ̂ng',
  ป้อง: 'bpɔ̂ng',
  กล้อง: 'glɔ̂ng',
  หรอก: 'rɔ̀k',
  เงิน: 'ngən',
  เพิ่ง: 'pə̂ng',
  แถว: 'tɛ̌o',
  เพชร: 'pét',
  ท่าน: 'tân',
  เอว: 'eo',

  // Long, although ◌่อ is usually short before a final.
  ก่อน: 'gɔ̀ɔn',
  อ่อน: 'ɔ̀ɔn',
  ซ่อน: 'sɔ̂ɔn',

  // A class carried across a written vowel.
  ประโยชน์: 'bprà-yòot',
  ประโยค: 'bprà-yòok',
  ประวัติ: 'bprà-wàt',
  ตำรวจ: 'dtam-rùuat',
  สำรวจ: 'sǎm-rùuat',
  สำเร็จ: 'sǎm-rèt',
  กำเนิด: 'gam-nə̀ət',
  บัญญัติ: 'ban-yàt',
  บุรุษ: 'bù-rùt',

  // A class that is not carried across an unwritten a.
  สมาชิก: 'sà-maa-chík',
  สมาคม: 'sà-maa-kom',
  สมาธิ: 'sà-maa-tí',
  รัฐมนตรี: 'rát-tà-mon-dtrii',
  ขโมย: 'kà-mooi',
  กรณี: 'gà-rá-nii',
  'อนุ-': 'à-nú',

  // An unwritten a inside what looks like a cluster or a closed syllable.
  ผลิต: 'pà-lìt',
  พลัง: 'pá-lang',
  สรุป: 'sà-rùp',
  กรุณา: 'gà-rú-naa',
  กวี: 'gà-wii',
  'ปริ-': 'bpà-rí',
  อันตราย: 'an-dtà-raai',
  พฤหัส: 'pá-rʉ́-hàt',
  กรกฎา: 'gà-rá-gà-daa',
  ข้าพเจ้า: 'kâa-pá-jâao',
  'สห-': 'sà-hà',
  'โทร-': 'too-rá',
  'ชีว-': 'chii-wá',

  // A final consonant that is read again.
  'ธรรม-': 'tam-má',
  'กรรม-': 'gam-má',
  'เอก-': 'èek-gà',
  'มาตร-': 'mâat-dtrà',
  'ศิลป-': 'sǐn-lá-bpà',
  ศิลปะ: 'sǐn-lá-bpà',
  ศิลปิน: 'sǐn-lá-bpin',
  ผลไม้: 'pǒn-lá-máai',
  คุณภาพ: 'kun-ná-pâap',
  ภาพยนตร์: 'pâap-pá-yon',
  ชนบท: 'chon-ná-bòt',
  สถานการณ์: 'sà-tǎan-ná-gaan',
  จักรยาน: 'jàk-grà-yaan',
  สกปรก: 'sòk-gà-bpròk',
  ตุ๊กตา: 'dtúk-gà-dtaa',
  มกราคม: 'mók-gà-raa-kom',
  ปกติ: 'bpòk-gà-dtì',
  ศาสนา: 'sàat-sà-nǎa',
  'วัฒน-': 'wát-tá-ná',
  อิสระ: 'ìt-sà-rà',
  มาตรา: 'mâat-dtraa',
  พฤติกรรม: 'prʉ́t-dtì-gam',

  // Unusual silent letters and sounds.
  เหตุ: 'hèet',
  โทร: 'too',
  ศีรษะ: 'sǐi-sà',
  พรหม: 'prom',
  ฤกษ์: 'rə̂ək',
  บัณฑิต: 'ban-dìt',

  // A final consonant that is not read again.
  สวัสดี: 'sà-wàt-dii',
  สัปดาห์: 'sàp-daa',
  รูป: 'rûup',
  ประเทศ: 'bprà-têet',

  // Loanwords, which are written without their tones.
  เมตร: 'méet',
  ยุโรป: 'yú-ròop',
  คอมพิวเตอร์: 'kɔm-píu-dtə̂ə',
  เทคโนโลยี: 'ték-noo-loo-yîi',
};
