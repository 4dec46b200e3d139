import { LIMITS } from './limits.ts';
import { en } from './messages/en.ts';
import { ru } from './messages/ru.ts';
import type { Origin } from './timetable.ts';

export type Messages = typeof en;
export type FindingCode = keyof Messages;
type FactsOf<Code extends FindingCode> = Parameters<Messages[Code]> extends [infer Facts] ? Facts : object;
export type Wording = Record<'en' | 'ru', string>;

export interface Finding extends Origin {
  code: FindingCode;
  message: Wording;
}

const QUOTED_CHARS = 80;

function word<Code extends FindingCode>(code: Code, facts: FactsOf<Code>): Wording {
  // A message quotes the file, and a cell can be a page long.
  const short = Object.entries(facts as object).map(([name, value]) => [
    name,
    name === 'value' && value.length > QUOTED_CHARS ? `${value.slice(0, QUOTED_CHARS)}…` : value,
  ]);
  const say = (messages: Messages): string => (messages[code] as (facts: object) => string)(Object.fromEntries(short));
  return { en: say(en), ru: say(ru) };
}

/** Problems stop an import; warnings tell the operator what was guessed or left out. */
export class Findings {
  readonly problems: Finding[] = [];
  readonly warnings: Finding[] = [];
  problemCount = 0;

  copy(): Findings {
    const { problems, warnings, problemCount } = this;
    return Object.assign(new Findings(), { problems: [...problems], warnings: [...warnings], problemCount });
  }

  problem<Code extends FindingCode>(origin: Origin, code: Code, facts: FactsOf<Code>): undefined {
    if (++this.problemCount <= LIMITS.listedFindings) {
      this.problems.push({ ...origin, code, message: word(code, facts) });
    }
  }

  warn<Code extends FindingCode>(origin: Origin, code: Code, facts: FactsOf<Code>): undefined {
    if (this.warnings.length < LIMITS.listedFindings) {
      this.warnings.push({ ...origin, code, message: word(code, facts) });
    }
  }
}

/** The file as a whole cannot be read, or is past a limit. */
export class UnreadableFile<Code extends FindingCode = FindingCode> extends Error {
  readonly code: Code;
  readonly wording: Wording;

  constructor(code: Code, facts: FactsOf<Code>) {
    const wording = word(code, facts);
    super(wording.en);
    this.code = code;
    this.wording = wording;
  }
}

/** One line, for a terminal: `stop_times.txt, line 12, arrival_time: …`. */
export function describeFinding({ file, row, column, message }: Finding): string {
  const place = [file, row && `line ${row}`, column].filter(Boolean).join(', ');
  return place ? `${place}: ${message.en}` : message.en;
}
