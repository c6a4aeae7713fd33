import * as junction from './junctionTraits';
import { hasUnwrittenA, type WrittenSyllable } from './segments';
import * as traits from './syllableTraits';

// Thai does not mark where a syllable ends, so most words can be split in several ways. Each row
// gives points to something that makes a split less likely (or more likely, if they are negative).
// The split with the fewest points wins. `npm run evaluate:romanization` measures a change.

type PenaltyTable<Subject extends WrittenSyllable[]> = readonly (readonly [
  points: number,
  appliesTo: (...subject: Subject) => boolean,
])[];

const POINTS_PER_SYLLABLE = 4;

const SYLLABLE_PENALTIES: PenaltyTable<[WrittenSyllable]> = [
  [4, hasUnwrittenA], // ต in ตลาด
  [-1, traits.isCommonMinorSyllable], // ส in สบาย
  [4, traits.hasUnwrittenO], // คน
  [7, traits.hasUnlikelyUnwrittenO], // ษฐ as a syllable of เศรษฐกิจ
  [2, traits.hasClosedUnwrittenOr], // พร
  [12, traits.hasOpenUnwrittenOr], // บ in บริษัท
  [12, traits.isBareClusterOrMarkedInitial], // กร in จักรยาน
  [20, traits.endsWordWithBareInitial], // น as a syllable of คน
  [-2, traits.isNounPrefix], // การ, ความ
  [1, traits.hasLoanwordFinal], // บาท
  [10, traits.hasFinalRoInsideWord], // มาร in มารดา
  [3, traits.hasUnlikelyLinkingLetter], // ผล in ผลไม้
  [8, traits.isLinkedNativeSyllable], // ตุ๊ก in ตุ๊กตา
  [2, traits.hasUnmarkedSilentLetters], // บัตร
  [18, traits.hasRareUnmarkedSilentLetters], // พรหม
  [30, traits.hasRareSilencedGroup], // รถยนต์ as one syllable
  [3, traits.hasLoanwordCluster], // ฟรี
  [9, traits.readsBoriAsCluster], // บริ as a syllable of บริษัท
  [10, traits.hasRareFalseCluster], // สรุป as one syllable
  [30, traits.hasUnlistedLeadingO], // อยุ as a syllable of อยุธยา
  [1, traits.hasClusterWithoutVowel], // กลม
  [3, traits.readsVowelWoAsConsonant], // ควบ with the cluster คว
  [6, traits.hasRareVowelForm], // เทอม
  [1, traits.hasUnusualRueSound], // ฤดู with `ri`
  [3, traits.lacksUsualFinal], // เรีย as a syllable of เรียกว่า
  [2, traits.hasToneMarkBeforeStop], // เค้ก
];

const JUNCTION_PENALTIES: PenaltyTable<[WrittenSyllable, WrittenSyllable]> = [
  [9, junction.isFinalLeftUnlinked], // รัฐ-บาล for รัฐ-ฐ-บาล
  [2, junction.isInitialLeftUnlinked], // รา-ช-การ for ราช-ช-การ
  [8, junction.linksToWrittenVowel], // อุ-บัต-ติ-เหตุ
  [-8, junction.linksToRoCluster], // อัต-ตรา
  [4, junction.linksToNativeSyllable], // ผล-ล-ไม้
  [2, junction.startsWithBareOAfterFinal], // แคล-อ-รี for แค-ลอ-รี
  [8, junction.startsWithOAfterBareInitial], // ร-อบ for รอบ
  [-2, junction.isSonorantAfterHighClass], // ส-นุก
  [-2, junction.sharesLeadingVowel], // ส-แดง
  [8, junction.sharesVowelWithUnlikelyLetter], // ว-เลา for เว-ลา
  [4, junction.sharesSaraO], // ฆ-โษก for โฆ-ษก
  [-10, junction.followsUsualUnwrittenOr], // บ-ริ-ษัท
];

function sumPenalties<Subject extends WrittenSyllable[]>(
  table: PenaltyTable<Subject>,
  ...subject: Subject
): number {
  return table.reduce(
    (sum, [points, appliesTo]) => (appliesTo(...subject) ? sum + points : sum),
    0,
  );
}

export function getSyllablePenalty(syllable: WrittenSyllable): number {
  return POINTS_PER_SYLLABLE + sumPenalties(SYLLABLE_PENALTIES, syllable);
}

/** The penalty for `syllable` following `previous`, which is null at the start of a word. */
export function getJunctionPenalty(
  syllable: WrittenSyllable,
  previous: WrittenSyllable | null,
): number {
  return previous === null ? 0 : sumPenalties(JUNCTION_PENALTIES, syllable, previous);
}
