import type { AppDriver } from '../appDriver';

/** A walk through some screens, which calls `inspectState` at each state of interest. */
export type Scenario = (
  app: AppDriver,
  inspectState: (stateName: string) => Promise<void>,
) => Promise<void>;

export const LONGEST_THAI = 'ที่นี่มีก๋วยเตี๋ยวเนื้อตุ๋นน้ำข้นและข้าวเหนียวมะม่วงอร่อยมาก';

export const LONGEST_MEANING =
  'here they serve very tasty braised beef noodles in thick broth, and mango with sticky rice, which is what the sign outside the little shop on the corner of the night market says in hand-painted script';

export function createFileText(name: string, words: object[]) {
  return JSON.stringify({ format: 'thai-collection', version: 1, name, topic: 'Food', words });
}
