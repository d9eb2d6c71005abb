/** The rules with one condition made to hold always. */
export type Mutant = {
  /** The function or `allow` that holds the condition, then the condition. */
  name: string;
  /** Where to look first for a check that catches it; none for a shared function. */
  collection: string | undefined;
  rules: string;
};

type Span = { start: number; end: number };

/** The operands of `&&` and `||`, at any depth of brackets. */
function conditionsIn(rules: string, { start, end }: Span): Span[] {
  const text = rules.slice(start, end);
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(/'[^']*'|[()]|&&|\|\|/g)) {
    depth += Number(token === '(') - Number(token === ')');
    if (depth === 0 && (token === '&&' || token === '||')) {
      const at = start + index;
      return [...conditionsIn(rules, { start, end: at }), ...conditionsIn(rules, { start: at + 2, end })];
    }
  }
  const trimmed = { start: end - text.trimStart().length, end: start + text.trimEnd().length };
  const isBracketed = /^\(.*\)$/s.test(text.trim());
  return isBracketed ? conditionsIn(rules, { start: trimmed.start + 1, end: trimmed.end - 1 }) : [trimmed];
}

function lastMatch(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].at(-1)?.[1];
}

export function mutantsOf(commented: string): Mutant[] {
  const rules = commented.replace(/^\s*\/\/.*$/gm, '');
  return [...rules.matchAll(/(?:allow ([a-z, ]+): if|return) ([^;]+);/dg)].flatMap((statement) => {
    // A function that returns a document or a count holds no condition.
    if (/\)\.(data|size\(\))$/.test(statement[2])) return [];
    const [start, end] = statement.indices![2];
    const before = rules.slice(0, start);
    const collection = lastMatch(before, /match \/(?!databases)(\w+)/g);
    const place = statement[1] ? `${collection} ${statement[1]}` : lastMatch(before, /function (\w+)/g);
    return conditionsIn(rules, { start, end }).map((span) => ({
      name: `${place}: ${rules.slice(span.start, span.end)}`,
      collection,
      rules: `${rules.slice(0, span.start)}true${rules.slice(span.end)}`,
    }));
  });
}
