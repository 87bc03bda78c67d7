// A message may hold anything, and an axios error's properties hold the key, the address and the
// area. So a report is rebuilt from the two parts known to be safe: the type and the stack frames.

type Frame = { methodName: string; file: string; lineNumber: number; column: number };

/** What React Native hands to its native side for an error. */
export type NativeReport = {
  id: number;
  isFatal: boolean;
  name: string | null;
  message: string;
  originalMessage: string | null;
  componentStack: string | null;
  stack: Frame[];
  extraData?: { rawStack?: unknown };
};

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;

// "at load (address at /…/main.jsbundle:1:2345)". The folder is dropped: on iOS it is unique to the
// install.
const FRAME =
  /^\s+at ([\w$.<>?]+) \((?:address at )?(?:.*\/)?([\w.-]+\.(?:bundle|jsbundle|[jt]sx?)):(\d+):(\d+)\)$/;

function safeType(name: unknown): string {
  return typeof name === 'string' && ERROR_TYPE.test(name) ? name : 'Error';
}

function safeFrames(stack: unknown, message: unknown): Frame[] {
  if (typeof stack !== 'string') return [];
  // A stack starts with the message, whose own lines could look like frames.
  const lines = (typeof message === 'string' ? stack.replace(message, '') : stack).split('\n');
  return lines.flatMap((line) => {
    const [, methodName, file, lineNumber, column] = FRAME.exec(line) ?? [];
    if (!methodName || !file) return [];
    return { methodName, file, lineNumber: Number(lineNumber), column: Number(column) };
  });
}

function errorOf(type: string, frames: Frame[]): Error {
  const lines = frames.map((f) => `    at ${f.methodName} (${f.file}:${f.lineNumber}:${f.column})`);
  // Crashlytics sends the message and not the name, so the type stands in as the message.
  return Object.assign(new Error(type), { name: type, stack: [type, ...lines].join('\n') });
}

/** Never throws: React Native answers a failing error handler by reporting the raw error. */
export function scrubError(thrown: unknown): Error {
  try {
    const { name, stack, message } = thrown as Partial<Error>;
    return errorOf(safeType(name), safeFrames(stack, message));
  } catch {
    return errorOf('Error', []);
  }
}

export function scrubNativeReport(report: NativeReport): NativeReport {
  const type = safeType(report.name);
  return {
    id: report.id,
    isFatal: report.isFatal,
    name: type,
    message: type,
    originalMessage: null,
    componentStack: null,
    stack: safeFrames(report.extraData?.rawStack, report.originalMessage ?? report.message),
  };
}
