export interface Run {
  text: string;
  marked: boolean;
}

export interface Excerpt {
  runs: Run[];
  cutBefore: boolean;
  cutAfter: boolean;
}

/** At most `length` words of a text, from a little before its first marked word. */
export function excerptOf(
  text: string,
  marked: ReadonlySet<number>,
  length: number,
): Excerpt {
  const words = text.split(' ');
  const lead =
    marked.size > 0 ? Math.min(...marked) - Math.floor(length / 4) : 0;
  const start = Math.max(0, Math.min(lead, words.length - length));
  const runs: Run[] = [];
  words.slice(start, start + length).forEach((word, index) => {
    const run = runs.at(-1);
    if (run?.marked === marked.has(start + index)) {
      run.text += ` ${word}`;
    } else {
      runs.push({text: word, marked: marked.has(start + index)});
    }
  });
  return {runs, cutBefore: start > 0, cutAfter: start + length < words.length};
}
