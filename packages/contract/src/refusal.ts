import { z } from 'zod';

/** The server's considered "no". It travels as a 4xx with `{code, message}` and its facts; clients pick the words. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly status: number;
  readonly code: string;
  readonly facts: Readonly<Record<string, unknown>>;

  constructor(status: number, { code, message, ...facts }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.facts = facts;
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.facts };
  }
}

export const RefusalBody = z.looseObject({ code: z.string(), message: z.string() });
export type RefusalBody = z.infer<typeof RefusalBody>;

interface RefusalDefinition {
  status: number;
  message: string;
  facts?: z.ZodObject;
}

type RefusalMaker<D> = D extends { facts: infer Facts extends z.ZodObject }
  ? ((facts: z.infer<Facts>) => Refusal) & { facts: Facts }
  : () => Refusal;

/** Turns a table of codes into functions that make them. `{name}` in a message is filled from the facts. */
export function refusals<const T extends Record<string, RefusalDefinition>>(
  table: T,
): { [Code in keyof T]: RefusalMaker<T[Code]> } {
  const makers = Object.entries(table).map(([code, { status, message, facts: schema }]) => {
    const make = (facts: Record<string, unknown> = {}): Refusal =>
      new Refusal(status, { ...facts, code, message: message.replace(/\{(\w+)\}/g, (_, name) => String(facts[name])) });
    return [code, Object.assign(make, { facts: schema })];
  });
  return Object.fromEntries(makers);
}

export function isRefusal(error: unknown, code?: string): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

export const commonRefusals = refusals({
  invalid_request: {
    status: 400,
    message: '{cause}',
    facts: z.object({ cause: z.string(), fields: z.array(z.object({ path: z.string(), message: z.string() })) }),
  },
  not_signed_in: { status: 401, message: 'Sign in first.' },
  sign_in_again: { status: 401, message: 'The back office needs a recent sign-in.' },
  forbidden: { status: 403, message: 'This account may not do that.' },
  /** Also the answer for someone else's row, so that a stranger learns nothing. */
  not_found: { status: 404, message: 'There is no such {what}.', facts: z.object({ what: z.string() }) },
  client_id_reused: { status: 409, message: 'This clientId was already used for something else.' },
  id_taken: { status: 409, message: 'This id is already in use.' },
  too_large: {
    status: 413,
    message: 'The request is larger than {maxBytes} bytes.',
    facts: z.object({ maxBytes: z.int() }),
  },
  rate_limited: {
    status: 429,
    message: 'Too many requests. Try again in {retryAfterSeconds} s.',
    facts: z.object({ retryAfterSeconds: z.int() }),
  },
  action_failed: { status: 422, message: 'The server could not carry this out. Staff have been told.' },
});

interface Issue {
  path: readonly PropertyKey[];
  message: string;
  /** For a choice of shapes, what is wrong with each. */
  errors?: readonly (readonly Issue[])[];
}

/** "Fits none of the shapes" names no cause, so speak of the shape that fits best. */
function causesOf(issue: Issue): Issue[] {
  const nearest = [...(issue.errors ?? [])].sort((a, b) => misfit(a) - misfit(b))[0];
  if (!nearest) return [issue];
  return nearest.flatMap((inner) => causesOf({ ...inner, path: [...issue.path, ...inner.path] }));
}

function misfit(issues: readonly Issue[]): number {
  return new Set(issues.map((issue) => issue.path[0])).size;
}

export function invalidRequest(issues: readonly Issue[]): Refusal {
  const fields = issues
    .flatMap(causesOf)
    .slice(0, 10)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const cause = fields.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  return commonRefusals.invalid_request({ cause, fields });
}
