import { fold } from '../common';

/** Stands in the shown text where folding makes it longer, as from ß to ss. */
const FILLER = '\u200b';

/** A text twice over, with each character at the same position in both. */
export interface AlignedText {
  shown: string;
  folded: string;
}

/** Folds a text so that the position of a match also finds its passage as it was written. */
export function alignText(text: string): AlignedText {
  const line = text
    .normalize('NFC')
    .replace(/[\p{Cf}\p{Cs}\ufffe\uffff]/gu, mark =>
      mark === '\u200c' || mark === '\u200d' ? mark : '',
    )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const known = new Map<string, AlignedText>();
  const align = (character: string): AlignedText => {
    let pair = known.get(character);
    if (!pair) {
      const folded = fold(character);
      const shown = folded && character + FILLER.repeat([...folded].length - 1);
      known.set(character, (pair = { shown, folded }));
    }
    return pair;
  };
  return {
    shown: line.replace(/[^ -~]/gu, character => align(character).shown),
    folded: line.replace(/[^ -@[-~]/gu, character => align(character).folded),
  };
}

export const withoutFiller = (shown: string): string => shown.replaceAll(FILLER, '');

export interface TextPart {
  text: string;
  matches: boolean;
}

/** Cuts a name or passage into the runs that match one of the folded `words` and those between. */
export function markMatches(text: string, words: string[]): TextPart[] {
  const { shown, folded } = alignText(text);
  const characters = [...shown];
  const marked = characters.map(() => false);
  for (const word of words.filter(Boolean)) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      const start = [...folded.slice(0, at)].length;
      marked.fill(true, start, start + [...word].length);
    }
  }
  const parts: TextPart[] = [];
  characters.forEach((character, index) => {
    const last = parts[parts.length - 1];
    const matches = marked[index] === true;
    if (character === FILLER) {
      return;
    }
    if (last?.matches === matches) {
      last.text += character;
    } else {
      parts.push({ text: character, matches });
    }
  });
  return parts;
}
