import { toComparisonKey } from '@akson/collection-format';
import { normalizeThaiText, toRomanizationSearchKey } from '@akson/thai';
import compact from 'lodash/compact';
import type { Word } from './types';

/** iOS types ’ for an apostrophe by default. */
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036F'‘’]/g;
const TERM_SEPARATORS = /[\s,;:.…!?()"“”/|–—-]+/;
const SENSE_SEPARATOR = /[,;/]/;
const PARENTHESIZED_TEXT = /\([^)]*\)/g;
const THAI_CHARACTERS = /[\u0E00-\u0E7F]+/g;

/** The database stores these keys, so a change to their format needs a migration. */
interface SearchKeys {
  meaningSearchKey: string;
  romanizationSearchKey: string;
}

export interface SearchQuery {
  /** The whole query as a comparison key, punctuation included. */
  literalText: string;
  /** The query's Thai characters, without spaces. */
  thai: string;
  /** The terms in every other script. */
  terms: string[];
  romanizationKey: string;
}

function splitTerms(text: string): string[] {
  const unaccentedText = text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
  return compact(unaccentedText.split(TERM_SEPARATORS));
}

function normalizeTerms(text: string): string {
  return splitTerms(text).join(' ');
}

/**
 * "To eat (polite); food" becomes "| to eat | food | polite ". Spaces enclose each term, and bars
 * enclose each sense.
 */
function toMeaningSearchKey(meaning: string): string {
  const senses = meaning.replace(PARENTHESIZED_TEXT, ' ').split(SENSE_SEPARATOR);
  const qualifiers = meaning.match(PARENTHESIZED_TEXT) ?? [];
  return `| ${senses.map(normalizeTerms).join(' | ')} | ${normalizeTerms(qualifiers.join(' '))} `;
}

export function buildSearchKeys(word: Pick<Word, 'meaning' | 'romanization'>): SearchKeys {
  return {
    meaningSearchKey: toMeaningSearchKey(word.meaning),
    romanizationSearchKey: toRomanizationSearchKey(normalizeTerms(word.romanization ?? '')),
  };
}

export function parseSearchQuery(text: string): SearchQuery {
  const normalizedText = normalizeThaiText(text);
  const terms = splitTerms(normalizedText.replace(THAI_CHARACTERS, ' '));
  return {
    literalText: toComparisonKey(normalizedText),
    thai: normalizedText.match(THAI_CHARACTERS)?.join('') ?? '',
    terms,
    romanizationKey: toRomanizationSearchKey(terms.join(' ')),
  };
}
